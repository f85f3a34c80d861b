import { spawn } from 'node:child_process';

/** Runs `command` in the foreground, and exits with it. */
export function runCommand(
  command: string,
  args: string[],
  env: Record<string, string> = {},
): void {
  const child = spawn(command, args, { stdio: 'inherit', env: { ...process.env, ...env } });
  // Ctrl-C reaches the child directly; this process waits while it shuts down.
  process.on('SIGINT', () => undefined);
  process.on('SIGTERM', () => child.kill());
  child.on('exit', (exitCode) => process.exit(exitCode ?? 0));
}
