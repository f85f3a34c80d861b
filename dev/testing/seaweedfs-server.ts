import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { S3mini } from 's3mini';
import which from 'which';

import type { S3Config } from '../../functions/src/media/s3-media-store';
import { LOOPBACK_HOST } from '../emulator-config';

import { startLoopbackServer } from './loopback-server';

const STARTUP_TIMEOUT_MS = 45_000;
const POLL_INTERVAL_MS = 250;
const CREDENTIALS = { accessKey: 'test-access-key', secretKey: 'test-secret-key' };
const IDENTITIES = [{ name: 'test', credentials: [CREDENTIALS], actions: ['Admin'] }];
const PORT_FLAGS = ['s3', 'master', 'volume', 'filer'].flatMap((name) => [
  `-${name}.port`,
  `-${name}.port.grpc`,
]);
const SERVER_FLAGS = [
  `-ip=${LOOPBACK_HOST}`,
  `-ip.bind=${LOOPBACK_HOST}`,
  '-dir=.',
  '-filer.localSocket=filer.sock',
  '-master.telemetry=false',
  '-master.volumeSizeLimitMB=256',
  '-s3',
  '-s3.config=s3.json',
  '-s3.localSocket=s3.sock',
  '-s3.port.iceberg=0',
  '-volume.max=32',
];

export interface SeaweedServer {
  /** Addresses an empty bucket. */
  config: S3Config;
  close(): Promise<void>;
}

async function findFreePorts(count: number): Promise<string[]> {
  const servers = await Promise.all(
    Array.from({ length: count }, () => startLoopbackServer(() => null)),
  );
  await Promise.all(servers.map((server) => server.close()));
  return servers.map(({ url }) => new URL(url).port);
}

async function createBucketWhenReady(config: S3Config): Promise<void> {
  const client = new S3mini(config);
  const signal = AbortSignal.timeout(STARTUP_TIMEOUT_MS);
  while (!(await client.createBucket().catch(() => false))) {
    await setTimeout(POLL_INTERVAL_MS, undefined, { signal });
  }
}

/** Starts SeaweedFS's `weed`, from PATH, on free loopback ports and a temporary directory. */
export async function startSeaweedServer(): Promise<SeaweedServer> {
  const executablePath = await which('weed');
  const directory = await mkdtemp(join(tmpdir(), 'doran-seaweedfs-'));
  await writeFile(join(directory, 's3.json'), JSON.stringify({ identities: IDENTITIES }));
  const ports = await findFreePorts(PORT_FLAGS.length);
  const portFlags = PORT_FLAGS.map((flag, index) => `${flag}=${ports[index]}`);
  const child = spawn(executablePath, ['server', ...SERVER_FLAGS, ...portFlags], {
    cwd: directory,
    stdio: 'ignore',
  });
  const exited = once(child, 'exit');

  async function stopServer(): Promise<void> {
    // SeaweedFS stops slowly on SIGTERM, and its data is discarded.
    child.kill('SIGKILL');
    await exited;
    await rm(directory, { recursive: true });
  }

  const config = {
    endpoint: `http://${LOOPBACK_HOST}:${ports[PORT_FLAGS.indexOf('-s3.port')]}/doran-media`,
    accessKeyId: CREDENTIALS.accessKey,
    secretAccessKey: CREDENTIALS.secretKey,
  };
  try {
    await createBucketWhenReady(config);
  } catch (cause) {
    await stopServer();
    throw new Error(`SeaweedFS did not start within ${STARTUP_TIMEOUT_MS} ms`, { cause });
  }
  return { config, close: stopServer };
}
