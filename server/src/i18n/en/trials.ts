export const trials = {
  followUp: {
    attended: {
      title: 'Follow up {{name}}’s trial lesson',
      note: 'Came to {{className}} on {{date}}.',
    },
    missed: {
      title: '{{name}} missed the trial lesson',
      note: 'Did not come to {{className}} on {{date}}. Offer another day.',
    },
    unmarked: {
      title: 'Follow up {{name}}’s trial lesson',
      note: 'Booked into {{className}} on {{date}}. The teacher has not marked it yet.',
    },
    suggestion: 'The teacher suggests level {{level}}.',
  },
  cancelled: {
    title: 'Rebook {{name}}’s trial lesson',
    note: 'The lesson on {{date}} at {{start}} was cancelled.',
  },
  moved: {
    title: 'Confirm {{name}}’s trial lesson',
    note: 'The lesson is now on {{date}} at {{start}}. Check that this suits them.',
  },
};
