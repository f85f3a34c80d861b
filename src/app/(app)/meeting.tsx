export { MeetingScreen as default } from '@/screens/meeting-screen';
