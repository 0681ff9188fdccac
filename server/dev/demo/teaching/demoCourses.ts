import type { Slot } from '../../../src/modules/classes/schemas.js';

export interface DemoCourse {
  name: string;
  level: string;
  /** The level of the previous term, when the course ran then. */
  previousLevel?: string;
  slots: Slot[];
  studentCount: number;
  capacity: number;
  monthlyPrice: number;
  meetingUrl?: string;
}

export function createSlots(weekdays: number[], start: string, minutes = 90): Slot[] {
  return weekdays.map((weekday) => ({ weekday, start, minutes }));
}

export const demoCourses: DemoCourse[] = [
  // The first three belong to the teacher login, and cover every day of the week.
  {
    name: 'English',
    level: 'B1',
    previousLevel: 'A2',
    slots: createSlots([1, 3, 5], '18:00'),
    studentCount: 11,
    capacity: 14,
    monthlyPrice: 390,
  },
  {
    name: 'Teens',
    level: 'A2',
    previousLevel: 'A1',
    slots: createSlots([2, 4, 6], '14:00', 60),
    studentCount: 12,
    capacity: 12,
    monthlyPrice: 330,
  },
  {
    name: 'Conversation',
    level: 'B2',
    previousLevel: 'B1',
    slots: createSlots([6, 7], '10:00'),
    studentCount: 9,
    capacity: 12,
    monthlyPrice: 250,
  },
  {
    name: 'Kids',
    level: 'A1',
    previousLevel: 'Starter',
    slots: createSlots([1, 3, 5, 7], '15:30', 60),
    studentCount: 10,
    capacity: 12,
    monthlyPrice: 300,
  },
  {
    name: 'Spanish',
    level: 'A2',
    previousLevel: 'A1',
    slots: createSlots([2, 4], '19:30'),
    meetingUrl: 'https://meet.example/spanish',
    studentCount: 12,
    capacity: 14,
    monthlyPrice: 300,
  },
  {
    name: 'Business English',
    level: 'C1',
    previousLevel: 'B2',
    slots: createSlots([1, 3], '07:30'),
    studentCount: 8,
    capacity: 10,
    monthlyPrice: 480,
  },
  {
    name: 'French',
    level: 'A1',
    slots: createSlots([2, 4], '18:00'),
    studentCount: 11,
    capacity: 14,
    monthlyPrice: 340,
  },
  {
    name: 'English Basics',
    level: 'A1',
    slots: createSlots([1, 3], '19:30'),
    studentCount: 14,
    capacity: 16,
    monthlyPrice: 300,
  },
  {
    name: 'IELTS Prep',
    level: 'C1',
    previousLevel: 'B2',
    slots: createSlots([6], '08:30', 180),
    studentCount: 9,
    capacity: 10,
    monthlyPrice: 520,
  },
  {
    name: 'German',
    level: 'A2',
    previousLevel: 'A1',
    slots: createSlots([2, 4], '09:00'),
    studentCount: 9,
    capacity: 12,
    monthlyPrice: 360,
  },
  {
    name: 'Italian',
    level: 'A1',
    slots: createSlots([5], '19:00', 150),
    studentCount: 10,
    capacity: 12,
    monthlyPrice: 300,
  },
  {
    name: 'Spanish Saturday',
    level: 'B1',
    previousLevel: 'A2',
    slots: createSlots([6], '13:00', 180),
    studentCount: 10,
    capacity: 14,
    monthlyPrice: 300,
  },
  {
    name: 'English Morning',
    level: 'B2',
    previousLevel: 'B1',
    slots: createSlots([1, 3], '10:00'),
    studentCount: 12,
    capacity: 14,
    monthlyPrice: 360,
  },
];
