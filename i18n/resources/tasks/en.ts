export const tasks = {
  title: 'Tasks',
  task: 'Task',
  add: 'Add a task',
  newTitle: 'New task',
  now: 'Now',
  overdue: 'Overdue',
  unassigned: 'Anyone',
  nothingToDo: 'Nothing to do',
  filters: {
    open: 'Open',
    mine: 'Mine',
    done: 'Done',
  },
  groups: {
    earlier: 'Earlier',
    today: 'Today',
    later: 'Upcoming',
  },
  fields: {
    title: 'What needs doing',
    date: 'Due date',
    time: 'Time',
    assignee: 'Assigned to',
    note: 'Note',
  },
  open: {
    lead: 'View lead',
    person: 'View student',
  },
  empty: {
    open: {
      title: 'All caught up',
      message: 'Add a reminder for yourself or a colleague. Follow-ups from leads appear here too.',
    },
    mine: {
      title: 'Nothing for you',
      message: 'Open tasks assigned to you appear here.',
    },
    done: {
      title: 'No finished tasks',
      message: 'Tick a task and it moves here.',
    },
  },
  deletion: {
    action: 'Delete task',
    title: 'Delete this task?',
    message: 'It will be removed for everyone. This can’t be undone.',
  },
  toasts: {
    created: 'Task added',
    completed: 'Task done',
    reopened: 'Task reopened',
    deleted: 'Task deleted',
  },
  markDone: 'Mark as done',
};
