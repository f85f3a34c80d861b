export const EDITOR_ROUTES = {
  event: '/event-editor',
  reminder: '/reminder-editor',
  task: '/task-editor',
  diary: '/diary-editor',
} as const;
