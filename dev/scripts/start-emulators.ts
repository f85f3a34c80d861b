import { mkdirSync, writeFileSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import { z } from 'zod';

import devConfig from '../../firebase.dev.json';
import { EMULATOR_PROJECT_ID, LOOPBACK_HOST } from '../emulator-config';

import { runCommand } from './run-command';

const DATA_DIRECTORY = '.local/emulator-data';
const DEVICE_CONFIG_PATH = 'firebase.device.json';
const ALL_INTERFACES_HOST = '0.0.0.0';

function findLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  if (!lanInterface) throw new Error('No external IPv4 address found; set DORAN_DEV_HOST');
  return lanInterface.address;
}

/** A phone connects over the local network, and the emulators read their host only from a file. */
function writeDeviceConfig(): string {
  writeFileSync(
    DEVICE_CONFIG_PATH,
    JSON.stringify(devConfig).replaceAll(LOOPBACK_HOST, ALL_INTERFACES_HOST),
  );
  return DEVICE_CONFIG_PATH;
}

const target = z.enum(['web', 'device']).parse(process.argv[2]);
const isDevice = target === 'device';

mkdirSync(DATA_DIRECTORY, { recursive: true });
runCommand(
  'firebase',
  [
    'emulators:exec',
    `--config=${isDevice ? writeDeviceConfig() : 'firebase.dev.json'}`,
    `--project=${EMULATOR_PROJECT_ID}`,
    '--only=auth,firestore,functions',
    '--log-verbosity=QUIET',
    `--import=${DATA_DIRECTORY}`,
    `--export-on-exit=${DATA_DIRECTORY}`,
    `node --import=tsx dev/scripts/serve-app.ts ${target}`,
  ],
  { DORAN_DEV_HOST: process.env.DORAN_DEV_HOST ?? (isDevice ? findLanAddress() : LOOPBACK_HOST) },
);
