export const studentMoves = {
  title: 'Student move',
  incoming: 'Students moving here',
  fromUnit: 'From {{unit}}',
  toUnit: 'New unit',
  status: {
    pending: 'Waiting for an answer',
    accepted: 'Accepted',
    declined: 'Declined',
    withdrawn: 'Withdrawn',
  },
  summary: {
    pending: 'Waiting for {{unit}} to accept the move',
    accepted: 'Moved to {{unit}}',
    declined: '{{unit}} declined the move',
    arrived: 'Came from {{unit}}',
  },
  details: {
    from: 'From',
    to: 'To',
    birthDate: 'Date of birth',
    level: 'Latest level',
    guardians: 'Guardians',
  },
  effects: {
    title: 'Once it is accepted',
    carried: {
      title: 'Goes with the student',
      text: 'Profile, guardians and transcript. The family’s sign-ins open both units.',
    },
    ended: {
      title: 'Ends that day',
      text: 'Classes, held seats and reserved books at the old unit.',
    },
    kept: {
      title: 'Stays at the old unit',
      text: 'Debts, payments, contracts, messages, staff notes and siblings.',
    },
  },
  request: {
    title: 'Move to another unit',
    hint: 'Nothing changes until that unit accepts',
    note: 'Note for the new unit (optional)',
    submit: 'Send request',
    done: 'Request sent to {{unit}}',
    noUnitsTitle: 'No other unit',
    noUnitsMessage: 'A student can move only to another unit of your network.',
  },
  existing: {
    label: 'Use the existing record',
    hint: 'You already have a student named {{name}}. Turn this off if it is someone else.',
  },
  accept: {
    label: 'Accept student',
    question: 'Accept {{name}}?',
    effect: 'Their classes at {{unit}} end today, and they become a student of {{toUnit}}.',
    answer: 'Accept',
    done: '{{name}} is ready to enrol',
  },
  decline: {
    label: 'Decline',
    submit: 'Decline the move',
    effect: '{{name}} stays at {{unit}}, which sees your reason.',
    reason: 'Reason (optional)',
    done: 'Move declined',
  },
  withdraw: {
    label: 'Withdraw request',
    question: 'Withdraw the request?',
    effect: '{{name}} stays at {{unit}}, and {{toUnit}} can no longer accept.',
    answer: 'Withdraw',
    done: 'Request withdrawn',
  },
};
