import { addHours, addMinutes, differenceInMinutes, subMinutes } from 'date-fns';
import { sql } from 'kysely';
import { systemActor, type RequestContext } from '../../src/context.js';
import { handOverLead } from '../../src/modules/leads/answerService.js';
import { createFaqEntry } from '../../src/modules/leads/assistantService.js';
import { logInteraction, sendStaffReply } from '../../src/modules/leads/interactionService.js';
import { updateLeadRow, type LeadRow } from '../../src/modules/leads/queries.js';
import { registerLead } from '../../src/modules/leads/service.js';
import {
  addInboundMessage,
  getContact,
  markMessageAnswered,
  queueReply,
} from '../../src/modules/messaging/index.js';
import { raiseTask } from '../../src/modules/tasks/service.js';
import { updateSettingsRow } from '../../src/modules/units/index.js';
import { addCalendarDays, toInstant } from '../../src/values/dates.js';
import type { DemoNetwork, DemoPerson, DemoSchool } from './demoNetwork.js';
import {
  demoFaq,
  featuredLeads,
  openingQuestions,
  staffNotesByStage,
  type DemoEvent,
  type DemoLead,
} from './leadContent.js';
import { createInboundMessage } from './inboundMessage.js';
import { random } from './random.js';

const HISTORY_DAYS = 180;
const OPEN_LEAD_MAX_AGE_DAYS = 21;
const SOURCES = ['whatsapp', 'whatsapp', 'ad', 'instagram', 'website', 'referral', 'referral', 'walk_in'];
const HANDOVER_REPLY = 'Of course. Someone from the school will answer you here soon.';

async function seedEvent(context: RequestContext, lead: LeadRow, event: DemoEvent): Promise<void> {
  const { type, text } = event;
  if (type === 'call' || type === 'visit') {
    await logInteraction(context, lead.id, { channel: type, text });
    return;
  }
  if (type === 'staff_reply') {
    await sendStaffReply(context, lead.id, text);
    return;
  }
  const jobContext = { ...context, actor: systemActor };
  const contact = await getContact(jobContext, lead.id);
  const messageId = await addInboundMessage(
    jobContext,
    contact,
    createInboundMessage(contact, text, context.now),
  );
  const reply = event.type === 'answered' ? demoFaq[event.faqKey].answer : HANDOVER_REPLY;
  await queueReply(jobContext, contact, { kind: 'ai_reply', text: reply });
  if (type === 'handover') await handOverLead(jobContext, lead, 'person_needed', text);
  else await markMessageAnswered(jobContext, messageId);
}

async function seedLead(context: RequestContext, demoLead: DemoLead, studentId?: string): Promise<void> {
  const { name, stage, source, hoursAgo, events, task } = demoLead;
  const createdAt = subMinutes(context.now, hoursAgo * 60);
  const phone = random.helpers.replaceSymbols('+551199#######');
  const lead = await registerLead({ ...context, now: createdAt }, { name, stage, source, phone, studentId });
  for (const [index, event] of events.entries()) {
    await seedEvent({ ...context, now: addMinutes(createdAt, index * 4) }, lead, event);
  }
  await updateLeadRow(context, lead.id, { lastActivityAt: addMinutes(createdAt, (events.length - 1) * 4) });
  if (task) await raiseTask(context, { title: task, leadId: lead.id, dueAt: addHours(context.now, 2) });
}

function generateLead({ now, today, unit }: RequestContext, daysAgo: number, student?: DemoPerson): DemoLead {
  const openStage = random.helpers.arrayElement([
    'new',
    'contacted',
    'contacted',
    'trial',
    'proposal',
  ] as const);
  const isLost = daysAgo > OPEN_LEAD_MAX_AGE_DAYS || random.datatype.boolean(0.35);
  const stage = student ? 'won' : isLost ? 'lost' : openStage;
  const source = random.helpers.arrayElement(SOURCES);
  const staffNote = random.helpers.arrayElement(staffNotesByStage[stage]);
  const events: DemoEvent[] = [{ type: source === 'walk_in' ? 'visit' : 'call', text: staffNote }];
  if (source === 'whatsapp' || source === 'ad') events.unshift(random.helpers.arrayElement(openingQuestions));
  const name = student?.fullName ?? `${random.person.firstName()} ${random.person.lastName()}`;
  const time = `${random.number.int({ min: 10, max: 19 })}:${random.number.int({ min: 10, max: 50 })}`;
  const hoursAgo =
    differenceInMinutes(now, toInstant(addCalendarDays(today, -daysAgo), time, unit.timeZone)) / 60;
  return { name, stage, source, hoursAgo, events };
}

/** Every third lead became one of the school's students, the latest registered ones most recently. */
async function seedLeadHistory({ context, students }: DemoSchool): Promise<void> {
  const leadCount = Math.round(students.length * 0.6);
  for (let index = 0; index < leadCount; index++) {
    // The square puts more leads in recent weeks, where the board's open columns come from.
    const daysAgo = 2 + Math.floor(HISTORY_DAYS * (index / leadCount) ** 2);
    const student = index % 3 === 2 ? students.at(-1 - Math.floor(index / 3)) : undefined;
    await seedLead(context, generateLead(context, daysAgo, student), student?.id);
  }
}

export async function seedLeads({ context, schools }: DemoNetwork): Promise<void> {
  for (const school of schools) {
    for (const entry of Object.values(demoFaq)) await createFaqEntry(school.context, entry);
    await seedLeadHistory(school);
    if (school !== schools[0]) continue;
    await updateSettingsRow(school.context, { isEnrolmentPageEnabled: true });
    for (const lead of featuredLeads) await seedLead(school.context, lead);
  }
  // The replies are history, so their delivery jobs find nothing to send.
  await sql`update outbound_messages set status = 'read', attempt_count = 1 where lead_id is not null`.execute(
    context.database,
  );
}
