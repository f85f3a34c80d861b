export { DiaryEditorScreen as default } from '@/screens/diary-editor-screen';
