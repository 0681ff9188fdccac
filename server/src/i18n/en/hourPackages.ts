export const hourPackages = {
  duration: { hours: '{{hours}} h', minutes: '{{minutes}} min', hoursAndMinutes: '{{hours}} h {{minutes}}' },
  invoiceItem: 'Private lessons, {{duration}}',
  renewalTask: {
    title: 'Renew {{studentName}}’s private hours',
    note: '{{duration}} left with {{teacherName}}.',
    noteWithExpiry: '{{duration}} left with {{teacherName}}, to use by {{date}}.',
  },
  settlementTask: {
    title: 'Settle {{studentName}}’s unused hours',
    note: 'The student has left with {{duration}} unused. Their booked lessons were cancelled.',
  },
};
