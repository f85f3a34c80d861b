import { setGlobalOptions } from 'firebase-functions/options';
import { defineString } from 'firebase-functions/params';

import { REQUIRED_SETTING_NAMES } from './common/settings';
import { createFunctions } from './create-functions';
import { createProductionDependencies, serviceKeysSecret } from './production-dependencies';

// `firebase deploy` stops at a declared parameter that has no value.
for (const name of REQUIRED_SETTING_NAMES) defineString(name);

setGlobalOptions({
  // The region that the app's Firebase SDK calls by default.
  region: 'us-central1',
  // An idle instance takes nearly half of the default 256 MiB, and serves 80 requests at once.
  memory: '512MiB',
  secrets: [serviceKeysSecret],
});

module.exports = createFunctions(createProductionDependencies);
