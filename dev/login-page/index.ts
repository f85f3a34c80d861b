import { connectAuthEmulator } from 'firebase/auth';

import { createPageAuth } from '../../login-page/login-api';
import { startLoginPage } from '../../login-page/login-controller';
import { AUTH_PORT } from '../emulator-config';

const auth = createPageAuth();
// The emulators run on the computer that serves this page.
connectAuthEmulator(auth, `http://${location.hostname}:${AUTH_PORT}`, { disableWarnings: true });

startLoginPage(auth);
