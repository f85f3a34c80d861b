/** The icon and colour that identify each kind of record on every screen. */
export const RECORD_APPEARANCE = {
  event: { icon: 'calendar-outline', color: 'event' },
  reminder: { icon: 'notifications-outline', color: 'reminder' },
  task: { icon: 'checkbox-outline', color: 'task' },
  diary: { icon: 'book-outline', color: 'diary' },
  image: { icon: 'sparkles-outline', color: 'accent' },
} as const;
