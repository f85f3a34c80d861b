export const sync = {
  offlineTitle: 'You’re offline.',
  showingCache: 'Showing what’s saved.',
  pendingCount_one: '{{count}} change will sync later.',
  pendingCount_other: '{{count}} changes will sync later.',
  unreachableTitle: 'Can’t connect.',
  refusedCount_one: '{{count}} change wasn’t synced',
  refusedCount_other: '{{count}} changes weren’t synced',
  discard: {
    title: 'Discard what wasn’t synced?',
    message: 'These changes exist only on this phone, so they’ll be lost.',
  },
  storageError: {
    title: 'Can’t save on this phone.',
    message: 'Keep Doran open until your changes sync.',
  },
  incompleteList: {
    uncached: 'More may appear when you’re back online',
    error: 'Couldn’t load more',
  },
  deleted: { title: 'This was deleted', message: 'It was removed here or on another device.' },
  uncached: {
    title: 'Not available offline',
    message: 'This isn’t saved on your phone yet. It will load when you’re back online.',
  },
  error: { title: 'Couldn’t load this', message: 'Check your connection and try again.' },
};
