import type { QueryKey } from '@tanstack/react-query';
import { z } from 'zod';
import type { ApiPath, Schemas } from '../api/types';

export type LiveEvent = Extract<Schemas['LiveMessage'], { unitId: string }>;

type FirstSegment<TPath> = TPath extends `/${infer TSegment}/${string}` ? `/${TSegment}` : TPath;
type Resource = FirstSegment<ApiPath<'get'>>;
/** The start of a GET route's path, which is the first element of a query's key. */
type PathPrefix = '/' | Resource | ApiPath<'get'>;

const summaries = ['/dashboard', '/pending-requests', '/reports', '/search', '/portal'] as const;
const people = ['/people', '/guardians', '/students', '/users'] as const;
const schedule = [
  '/classes',
  '/lessons',
  '/guest-lessons',
  '/absences',
  '/reportable-lessons',
  '/leads/{id}/trials',
  '/enrolments',
  '/seat-holds',
  '/hour-packages',
  '/lesson-requests',
  '/holidays',
  '/homework',
  '/rooms',
  '/timetable',
  '/teacher-schedule',
  '/teacher-pay',
  '/gradebooks',
  '/students',
] as const;
const finance = [
  '/hour-packages/{id}',
  '/bank-statements',
  '/invoices',
  '/payment-notices',
  '/pending-payments',
  '/pending-charges',
  '/unsettled-invoices',
  '/installments',
  '/payments',
  '/payers',
  '/receipts',
  '/royalty-statements',
  '/units/{id}/royalties',
  '/units/{id}/royalty-statement',
  '/till-entries',
  '/students',
  '/people',
] as const;
const inventory = ['/materials', '/material-titles', '/students', '/classes/{id}/books'] as const;
const grades = ['/assessments', '/gradebooks', '/classes', '/enrolments', '/students'] as const;
const documents = ['/templates', '/documents'] as const;
const leads = ['/leads', '/messages', '/conversations'] as const;

const pathPrefixesByEntity = {
  // Imports and settings can change any record of the unit.
  unit: ['/'],
  user: ['/users', '/guardians', '/students/{id}/overview', '/tasks/assignees', '/till-entries', '/receipts'],
  person: [...people, ...finance, ...schedule, ...documents, ...inventory, ...leads, '/tasks', '/units'],
  guardian: [...people, ...finance],
  class: [...schedule, '/people'],
  course: ['/courses', '/classes'],
  lesson: schedule,
  holiday: schedule,
  room: schedule,
  assessment: grades,
  invoice: finance,
  receipt: finance,
  payer: finance,
  expense: ['/bank-statements', '/expenses'],
  material: inventory,
  order: [...inventory, '/orders', '/order-groups', '/units', '/catalogue-items'],
  template: documents,
  document: documents,
  lead: [...leads, '/tasks'],
} satisfies Record<Schemas['ActivityEntity'], readonly PathPrefix[]>;

const pathPrefixesByType = {
  activity: ['/activities'],
  task: ['/tasks', '/leads', '/conversations'],
  lead: leads,
  installment: finance,
  attendance: [...schedule, '/notifications'],
  grade: [...grades, '/notifications'],
  schedule,
  pay: ['/teacher-pay', '/pay-statements'],
  coursework: ['/homework', '/class-materials', '/lessons', '/teacher-schedule', '/classes'],
  message: ['/messages', '/conversations'],
  conversation: ['/conversations'],
  notification: ['/notifications', '/announcements'],
  announcement: ['/announcements'],
  account: ['/users', '/guardians', '/students/{id}/overview'],
  guardian: [...people, ...finance, ...documents],
  student: ['/student-moves', ...finance, ...schedule, ...inventory, ...documents],
} satisfies Record<LiveEvent['type'], readonly PathPrefix[]>;

type RegisteredPrefix =
  | (typeof summaries)[number]
  | (typeof pathPrefixesByEntity)[Schemas['ActivityEntity']][number]
  | (typeof pathPrefixesByType)[LiveEvent['type']][number];

/** Why each remaining resource has no event of its own. A new resource fails to compile until it is listed above or here. */
export const reasonByExemptResource: Record<Exclude<Resource, RegisteredPrefix>, string> = {
  '/assistant': 'A setting of the unit, with a count that is read when its screen opens.',
  '/auth': 'The session store holds the user.',
  '/branding': 'A setting of the unit.',
  '/calendar-feeds': 'Only its user changes it.',
  '/calendar.ics': 'A calendar app reads it.',
  '/certificates': 'A page for browsers.',
  '/contract': 'A page for browsers.',
  '/conversation-messages': 'An attachment never changes.',
  '/discounts': 'A setting of the unit.',
  '/enrol': 'The app does not query it.',
  '/enrolment-page': 'A setting of the unit.',
  '/faq-entries': 'A setting of the unit.',
  '/health': 'The app does not query it.',
  '/data-exports': 'Its screen polls while the job runs.',
  '/till-closings': 'It is only downloaded, as a PDF.',
  '/imports': 'Only the importing user changes it.',
  '/last-erasure': 'purgeErasedRecords reads it on each connection.',
  '/join': 'The app does not query it.',
  '/logo': 'Constant.',
  '/notification-preferences': 'Only its user changes it.',
  '/notification-settings': 'A setting of the unit.',
  '/other-unit-lessons': 'A socket carries only the events of its own membership.',
  '/privacy': 'The app does not query it.',
  '/region-options': 'Constant.',
  '/reminder-templates': 'A setting of the unit.',
  '/server-info': 'The server store holds it.',
  '/settings': 'A setting of the unit.',
  '/webhooks': 'The app does not query it.',
  '/whatsapp-connection': 'A setting of the unit.',
  '/whatsapp-templates': 'Meta holds the statuses.',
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
  conversations: 'contactId',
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
  const prefixesByEntityName: Record<string, readonly string[]> = pathPrefixesByEntity;
  const prefixes = [
    ...summaries,
    ...(pathPrefixesByType[event.type] ?? []),
    ...(event.type === 'activity' ? (prefixesByEntityName[event.entity] ?? []) : []),
  ];
  return prefixes.some((prefix) => path.startsWith(prefix)) && !isAboutAnotherRecord(path, input, event);
}
