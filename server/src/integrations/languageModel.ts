export interface OpenClass {
  name: string;
  level: string;
  /** Such as "Monday 18:00, 90 minutes". */
  schedule: string[];
  startDate: string;
  endDate: string;
  availableSeatCount: number;
  /** The price of the whole course, with its currency. */
  tuition: string | null;
  installmentCount: number | null;
}

/** An upcoming lesson with a seat for a guest. */
export interface TrialLesson {
  /** Its position in the list, from 1. */
  number: number;
  className: string;
  level: string;
  /** Such as "Monday 2027-03-15 18:00". */
  time: string;
}

/** Public facts only: any of them may be repeated to any sender. */
export interface SchoolProfile {
  name: string;
  address: string | null;
  phone: string | null;
  language: string;
  today: string;
  classesWithSeats: OpenClass[];
  trialLessons: TrialLesson[];
}

export interface FaqItem {
  question: string;
  answer: string;
}

/** An earlier message of the same chat. `school` is the assistant or a staff member. */
export interface ChatTurn {
  author: 'lead' | 'school';
  text: string;
}

export interface ModelAnswer {
  reply: string;
  /** True when a person must take over the conversation. */
  handover: boolean;
  /** The `number` of the trial lesson that the user picked. Absent or 0 for none. */
  trialNumber?: number;
}

export interface LanguageModel {
  /** `history` is oldest first. Rejects on any failure, a timeout included. */
  answer(profile: SchoolProfile, faq: FaqItem[], message: string, history?: ChatTurn[]): Promise<ModelAnswer>;
}
