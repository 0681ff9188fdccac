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

/** Public facts only: any of them may be repeated to any sender. */
export interface SchoolProfile {
  name: string;
  address: string | null;
  phone: string | null;
  language: string;
  today: string;
  classesWithSeats: OpenClass[];
}

export interface FaqItem {
  question: string;
  answer: string;
}

export interface ModelAnswer {
  reply: string;
  /** True when a person must take over the conversation. */
  handover: boolean;
}

export interface LanguageModel {
  /** Rejects on any failure, a timeout included. */
  answer(profile: SchoolProfile, faq: FaqItem[], message: string): Promise<ModelAnswer>;
}
