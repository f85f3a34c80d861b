export { DiarySearchScreen as default } from '@/screens/diary-search-screen';
