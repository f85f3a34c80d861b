export const tasks = {
  title: 'Tasks',
  add: 'Add a task',
  filters: { open: 'Open', done: 'Done' },
  priorities: { high: 'High', medium: 'Medium', low: 'Low' },
  overdue: 'Overdue',
  fromMeeting: 'From {{title}}',
  empty: {
    open: {
      title: 'Nothing to do',
      message: 'Tap the mic and say “Add renew my passport, due Friday”.',
    },
    done: { title: 'Nothing done yet', message: 'Tick an open task and it moves here.' },
  },
  toasts: {
    saved: 'Task saved',
    completed: 'Task done',
    reopened: 'Task reopened',
    deleted: 'Task deleted',
  },
  editor: {
    newTitle: 'New task',
    editTitle: 'Edit task',
    title: 'Title',
    titlePlaceholder: 'What needs doing?',
    priority: 'Priority',
    due: 'Due',
    dueDate: 'Due date',
    noDueDate: 'None',
    notes: 'Notes',
    notesPlaceholder: 'Add details',
    isDone: 'Done',
  },
};
