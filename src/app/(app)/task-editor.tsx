export { TaskEditorScreen as default } from '@/screens/task-editor-screen';
