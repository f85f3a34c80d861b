export { ReminderEditorScreen as default } from '@/screens/reminder-editor-screen';
