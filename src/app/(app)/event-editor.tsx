export { EventEditorScreen as default } from '@/screens/event-editor-screen';
