export { AuthCallbackScreen as default } from '@/screens/auth-callback-screen';
