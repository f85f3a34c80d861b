import { LOOPBACK_HOST } from './emulator-config';

/** The address at which the app reaches this computer. `npm run dev:device` sets it for a phone. */
export const DEV_HOST = process.env.DORAN_DEV_HOST ?? LOOPBACK_HOST;
