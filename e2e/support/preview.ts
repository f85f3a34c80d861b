import which from 'which';

import { LOOPBACK_HOST, PREVIEW_PORT } from '../../dev/emulator-config';

export const PREVIEW_URL = `http://${LOOPBACK_HOST}:${PREVIEW_PORT}`;

/** Arguments with which `sirv` serves the output of `npm run build:preview`. */
export const PREVIEW_SERVER_ARGS = [
  'dev/web/dist',
  '--single',
  '--quiet',
  `--host=${LOOPBACK_HOST}`,
  `--port=${PREVIEW_PORT}`,
];

export const CHROMIUM_LAUNCH_OPTIONS = {
  executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
};
