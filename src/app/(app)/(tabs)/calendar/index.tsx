export { DayScreen as default } from '@/screens/day-screen';
