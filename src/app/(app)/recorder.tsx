export { RecorderScreen as default } from '@/screens/recorder-screen';
