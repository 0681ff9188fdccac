export const people = {
  adultReview: {
    title: '{{name}} turned {{age}}. Do the guardians keep their access?',
    note: 'Ask the student. To end a guardian’s access, remove them under Family on the student’s record.',
  },
};
