import { LANGUAGES } from '@core/records/fields';

import { emulatorDependencies } from '../admin-app';
import { DEV_HOST } from '../dev-host';
import { getFunctionsUrl, PREVIEW_PORT } from '../emulator-config';
import { createDemoUser } from '../seed/seed-accounts';
import { TEST_PASSWORD } from '../testing/test-user';

import { runCommand } from './run-command';

const DEMO_EMAILS = { en: 'english@doran.test', ko: 'korean@doran.test' };
const TICK_INTERVAL_MS = 10_000;

async function seedMissingAccounts(): Promise<void> {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  for (const language of LANGUAGES) {
    const email = DEMO_EMAILS[language];
    const { users } = await emulatorDependencies.auth.getUsers([{ email }]);
    if (users.length === 0) await createDemoUser(language, timeZone, email);
  }
}

function requestFunction(name: string, method: 'OPTIONS' | 'POST'): void {
  fetch(`${getFunctionsUrl()}/${name}`, { method }).catch((error) =>
    console.warn(`${method} ${name} failed: ${error}`),
  );
}

/** Runs while the emulators are up. `target` names the Expo project under dev/. */
async function serveApp(target: string | undefined): Promise<void> {
  // Starts the function's process, so that the first message has no cold start.
  requestFunction('chat', 'OPTIONS');
  await seedMissingAccounts();
  // The emulator never fires schedules.
  setInterval(() => requestFunction('runSchedules', 'POST'), TICK_INTERVAL_MS);

  console.log(`
  Doran     http://${DEV_HOST}:${PREVIEW_PORT}
  Logins    ${DEMO_EMAILS.en}, ${DEMO_EMAILS.ko}
  Password  ${TEST_PASSWORD}
`);
  runCommand('expo', ['start', `dev/${target}`, '--dev-client', `--port=${PREVIEW_PORT}`]);
}

void serveApp(process.argv[2]);
