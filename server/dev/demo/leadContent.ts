import type { LeadStage } from '../../src/database/schema.generated.js';

export const demoFaq = {
  saturday: {
    question: 'Do you have Saturday classes?',
    answer: 'Yes. We have Saturday morning groups for adults and teenagers, from 09:00 to 12:00.',
  },
  trial: {
    question: 'Can I take a trial lesson?',
    answer: 'Of course! The first lesson is free, and it includes a 15-minute placement chat with a teacher.',
  },
  price: {
    question: 'What is the price of a course?',
    answer:
      'A semester starts at R$ 1,800, in up to six installments. You can pay by Pix, transfer, card or cash.',
  },
  children: {
    question: 'Do you teach children?',
    answer: 'We teach children from the age of 9, in groups of their own age.',
  },
  books: {
    question: 'Are the books included?',
    answer: 'Books are sold separately at reception. The digital textbook opens in our app.',
  },
  hours: {
    question: 'What are your opening hours?',
    answer: 'Reception is open Monday to Friday from 08:00 to 21:00, and Saturday from 08:30 to 13:00.',
  },
};

export type DemoEvent =
  | { type: 'answered'; text: string; faqKey: keyof typeof demoFaq }
  | { type: 'handover' | 'staff_reply' | 'call' | 'visit'; text: string };

export interface DemoLead {
  name: string;
  stage: LeadStage;
  source: string;
  hoursAgo: number;
  events: DemoEvent[];
  /** An open task, due in two hours. */
  task?: string;
}

const saturdayQuestion = {
  type: 'answered',
  text: 'Do you have Saturday classes?',
  faqKey: 'saturday',
} as const;
const priceQuestion = { type: 'answered', text: 'How much is the course?', faqKey: 'price' } as const;
const trialQuestion = { type: 'answered', text: 'Can I try a lesson first?', faqKey: 'trial' } as const;
const childrenQuestion = {
  type: 'answered',
  text: 'Do you have groups for a 10-year-old?',
  faqKey: 'children',
} as const;

export const openingQuestions = [saturdayQuestion, priceQuestion, trialQuestion, childrenQuestion];

export const staffNotesByStage: Record<LeadStage, string[]> = {
  new: ['Left a number at reception', 'Asked about evening groups'],
  contacted: ['Sent the timetable', 'Prefers evenings, will confirm', 'No answer, try after 18:00'],
  trial: ['Trial booked for Saturday', 'Placement chat done: A2', 'Loved the trial lesson'],
  proposal: ['Offered 10% off for a sibling', 'Proposal sent: six installments', 'Deciding with the family'],
  won: ['Signed up at reception', 'Confirmed by phone', 'Starts with the next group'],
  lost: ['Chose a school nearer home', 'Timetable does not fit', 'Will come back next semester'],
};

/** The first school's most recent leads. */
export const featuredLeads: DemoLead[] = [
  {
    name: 'Lucas Prado',
    stage: 'new',
    source: 'whatsapp',
    hoursAgo: 0.4,
    events: [priceQuestion, trialQuestion, { type: 'handover', text: 'Can I talk to someone?' }],
  },
  { name: 'Beatriz Lima', stage: 'new', source: 'ad', hoursAgo: 1.2, events: [saturdayQuestion] },
  {
    name: 'Rafael Souza',
    stage: 'new',
    source: 'walk_in',
    hoursAgo: 3,
    events: [{ type: 'visit', text: 'Visited, interested in Spanish A1' }],
  },
  { name: 'Yuki Mori', stage: 'new', source: 'whatsapp', hoursAgo: 27, events: [priceQuestion] },
  {
    name: 'Marina Costa',
    stage: 'contacted',
    source: 'referral',
    hoursAgo: 5,
    events: [{ type: 'call', text: 'Call back after lunch' }],
    task: 'Call Marina about the trial lesson',
  },
  {
    name: 'Tiago Nunes',
    stage: 'trial',
    source: 'whatsapp',
    hoursAgo: 6,
    events: [
      trialQuestion,
      { type: 'handover', text: 'Great, can I book one for Thursday evening?' },
      {
        type: 'staff_reply',
        text: 'Hi Tiago, Sofia here. You are booked for Thursday at 18:00. See you then!',
      },
    ],
  },
];
