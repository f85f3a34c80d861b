export { MoodTrendsScreen as default } from '@/screens/mood-trends-screen';
