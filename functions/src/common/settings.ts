/** Reads a required environment variable. */
export function readSetting(name: string): string {
  const value = process.env[name];
  if (!value) throw new Error(`Required setting ${name} is not set`);
  return value;
}
