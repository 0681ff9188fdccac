import type { QueryKey } from '@tanstack/react-query';
import { z } from 'zod';
import type { Schemas } from '../api/types';

export type LiveEvent = Extract<Schemas['LiveMessage'], { unitId: string }>;

// Each entry is the start of a GET route's path, which is the first element of a query's key.
const summaries = ['/dashboard', '/pending-requests', '/reports', '/search', '/portal'];
const people = ['/people', '/guardians', '/students', '/users'];
const schedule = [
  '/classes',
  '/lessons',
  '/enrolments',
  '/holidays',
  '/teacher-schedule',
  '/gradebooks',
  '/students',
];
const finance = ['/invoices', '/installments', '/payment', '/students', '/people'];
const inventory = ['/material', '/students', '/classes/{id}/books'];
const grades = ['/assessments', '/gradebooks', '/classes', '/enrolments', '/students'];
const documents = ['/templates', '/documents'];
const leads = ['/leads', '/messages'];

const pathPrefixesByEntity: Record<string, string[]> = {
  // Imports and settings can change any record of the unit.
  unit: ['/'],
  user: ['/users', '/tasks/assignees'],
  person: [...people, ...finance, ...schedule, ...documents, ...inventory, ...leads, '/tasks', '/units'],
  class: [...schedule, '/people'],
  lesson: schedule,
  holiday: schedule,
  assessment: grades,
  invoice: finance,
  expense: ['/expenses'],
  material: inventory,
  order: [...inventory, '/order', '/units', '/catalogue-items'],
  template: documents,
  document: documents,
  lead: [...leads, '/tasks'],
} satisfies Record<Schemas['ActivityEntity'], string[]>;

const pathPrefixesByType: Record<LiveEvent['type'], string[]> = {
  activity: ['/activities'],
  task: ['/tasks', '/leads'],
  lead: leads,
  installment: finance,
  attendance: schedule,
  grade: grades,
  schedule,
  message: ['/messages'],
  account: ['/users'],
  student: [...finance, ...schedule, ...inventory, ...documents],
};

/** The event's field that holds the `{id}` of each resource. */
const idFieldByResource: Record<string, string> = {
  people: 'studentId',
  students: 'studentId',
  invoices: 'invoiceId',
  classes: 'classId',
  lessons: 'lessonId',
  assessments: 'assessmentId',
  leads: 'leadId',
  tasks: 'taskId',
};

const recordInputSchema = z.object({ path: z.object({ id: z.string() }) });

function isAboutAnotherRecord(path: string, input: unknown, event: Record<string, string>): boolean {
  const recordId = recordInputSchema.safeParse(input).data?.path.id;
  const eventRecordId = event[idFieldByResource[path.split('/')[1] ?? ''] ?? ''];
  return recordId !== undefined && eventRecordId !== undefined && recordId !== eventRecordId;
}

export function isQueryAffected([path, input]: QueryKey, event: LiveEvent): boolean {
  if (typeof path !== 'string') return false;
  // A newer server may send a type or an entity that this version does not know.
  const prefixes = [
    ...summaries,
    ...(pathPrefixesByType[event.type] ?? []),
    ...(event.type === 'activity' ? (pathPrefixesByEntity[event.entity] ?? []) : []),
  ];
  return prefixes.some((prefix) => path.startsWith(prefix)) && !isAboutAnotherRecord(path, input, event);
}
