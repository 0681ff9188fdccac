export const accounts = {
  password: {
    title: 'Change password',
    current: 'Current password',
    new: 'New password',
    hint: 'Use at least 8 characters.',
    otherPhones: 'You stay signed in here. Every other phone is signed out.',
    changed: 'Password changed',
  },
};
