export const enrolmentPage = {
  form: {
    title: 'Enrol at {{name}}',
    message:
      'Tell us who wants to learn, and we will contact you about the level, a trial lesson and the price.',
    classesTitle: 'Classes with seats',
    noClasses:
      'No class has a free seat right now. Leave your details and we will tell you about the next ones.',
    requestTitle: 'Ask for a seat',
    name: 'Your name',
    phone: 'Phone or WhatsApp',
    learnersTitle: 'Who will study?',
    learnersHint: 'If it is you, enter your own name.',
    learnerName: 'Learner’s name',
    age: 'Age',
    class: 'Class',
    undecided: 'Help me choose',
    anotherLearner: 'Another learner',
    submit: 'Send request',
  },
  consent:
    'I agree that {{name}} keeps these details under its privacy policy and contacts me by phone or WhatsApp. I am an adult, and responsible for any child named here.',
  startsOn: 'Starts {{date}}',
  seats_one: '{{count}} seat',
  seats_other: '{{count}} seats',
  errors: {
    invalid: 'Nothing was sent yet. Check the marked fields.',
    rateLimited: 'Too many requests came from this connection. Try again in an hour, or contact the school.',
    name: 'Enter your name.',
    phone: 'Enter a phone number with its area code.',
    learnerName: 'Enter the learner’s name.',
    age: 'Enter the age in years, such as 9.',
    consent: 'We need your agreement to contact you.',
  },
  sent: {
    title: 'Request sent',
    message:
      'Thank you. {{name}} will contact you on the number that you gave. A seat is yours once the school confirms the enrolment.',
  },
  unavailable: {
    title: 'This page is not available',
    message: 'To enrol, contact the school directly.',
  },
  poster: {
    title: 'Enrolment is open',
    scan: 'Point your phone’s camera at this code to see the classes with seats and ask for yours.',
  },
  staff: {
    task: 'Answer {{name}}’s enrolment request',
    noClass: 'no class chosen',
    consent: '{{name}} agreed on the enrolment page to be contacted.',
  },
};
