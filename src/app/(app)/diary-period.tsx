export { DiaryPeriodScreen as default } from '@/screens/diary-period-screen';
