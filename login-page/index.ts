import { createPageAuth } from './login-api';
import { startLoginPage } from './login-controller';

startLoginPage(createPageAuth());
