export const followUps = {
  title: 'Follow-ups',
  openCount_one: '{{count}} to do',
  openCount_other: '{{count}} to do',
  overdueCount_one: '{{count}} overdue',
  overdueCount_other: '{{count}} overdue',
  allDone: 'All done',
  statuses: {
    overdue: 'Overdue',
    today: 'Due today',
    upcoming: 'Coming up',
    undated: 'No due date',
    done: 'Done',
  },
  dueDate: {
    title: 'Due date',
    add: 'Set a due date: {{text}}',
    change: 'Due {{date}}: {{text}}',
    presets: { today: 'Today', tomorrow: 'Tomorrow', nextWeek: 'In a week' },
    date: 'Date',
    choose: 'Choose a date',
    remove: 'Remove due date',
  },
  empty: {
    title: 'Nothing to follow up yet',
    message: 'The quotes, samples and drawings you agree on at each booth are listed here.',
  },
};
