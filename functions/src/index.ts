import { setGlobalOptions } from 'firebase-functions/options';

import { createFunctions } from './create-functions';
import { createProductionDependencies, serviceKeysSecret } from './production-dependencies';

setGlobalOptions({ secrets: [serviceKeysSecret] });

module.exports = createFunctions(createProductionDependencies);
