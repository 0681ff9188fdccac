import { subMinutes } from 'date-fns';
import jpeg from 'jpeg-js';
import { sql } from 'kysely';
import { systemActor, type RequestContext } from '../../src/context.js';
import { storeFile } from '../../src/modules/files/index.js';
import {
  addInboundMessage,
  addMessage,
  getContact,
  queueReply,
  resolveConversation,
  updateConversationMessages,
} from '../../src/modules/messaging/index.js';
import type { DemoNetwork, DemoPerson } from './demoNetwork.js';
import { createInboundMessage } from './inboundMessage.js';

interface DemoMessage {
  minutesAgo: number;
  sender: 'contact' | 'staff';
  text: string;
  isInApp?: true;
  hasPhoto?: true;
}

const PROOF_WIDTH = 240;
const PROOF_HEIGHT = 320;

/** A bank's confirmation screen, as a green header above grey lines of text. */
function drawPaymentProof(): Buffer {
  const data = Buffer.alloc(PROOF_WIDTH * PROOF_HEIGHT * 4, 255);
  const fillRectangle = (left: number, top: number, width: number, height: number, color: number[]): void => {
    for (let row = top; row < top + height; row++) {
      const offset = (row * PROOF_WIDTH + left) * 4;
      data.fill(Buffer.from([...color, 255]), offset, offset + width * 4);
    }
  };
  fillRectangle(0, 0, PROOF_WIDTH, 128, [11, 107, 67]);
  fillRectangle(70, 88, 100, 16, [255, 255, 255]);
  for (const [index, width] of [150, 190, 110, 170, 90].entries()) {
    fillRectangle(24, 152 + index * 32, width, 8, [200, 204, 214]);
  }
  return jpeg.encode({ width: PROOF_WIDTH, height: PROOF_HEIGHT, data }, 90).data;
}

async function seedMessage(
  schoolContext: RequestContext,
  contactId: string,
  message: DemoMessage,
): Promise<void> {
  const { sender, text, isInApp, hasPhoto } = message;
  const now = subMinutes(schoolContext.now, message.minutesAgo);
  const context = { ...schoolContext, now, actor: sender === 'staff' ? schoolContext.actor : systemActor };
  const contact = await getContact(context, contactId);
  if (sender === 'staff') await resolveConversation(context, contactId);
  if (isInApp) {
    await addMessage(context, { conversationId: contactId, channel: 'app', sender, text });
  } else if (sender === 'staff') {
    await queueReply(context, contact, { kind: 'staff_reply', text });
  } else {
    const messageId = await addInboundMessage(context, contact, createInboundMessage(contact, text, now));
    if (!hasPhoto) return;
    const fileKey = await storeFile(context, {
      name: 'image.jpg',
      contentType: 'image/jpeg',
      content: drawPaymentProof(),
    });
    await updateConversationMessages(context, [messageId], { fileKey, mediaType: 'image' });
  }
}

async function findGuardianId(
  { database }: RequestContext,
  student?: DemoPerson,
): Promise<string | undefined> {
  if (!student) return undefined;
  const { guardianId } = await database
    .selectFrom('people')
    .select('guardianId')
    .where('id', '=', student.id)
    .executeTakeFirstOrThrow();
  return guardianId ?? undefined;
}

export async function seedInbox({ schools: [school] }: DemoNetwork): Promise<void> {
  if (!school) return;
  const { context, students, teachers } = school;
  const conversations: [contactId: string | undefined, messages: DemoMessage[]][] = [
    [
      await findGuardianId(context, students[1]),
      [
        { minutesAgo: 95, sender: 'contact', text: 'Good morning! Can I pay for both by Pix?' },
        { minutesAgo: 88, sender: 'staff', text: 'Of course. Send us the proof here when it’s done.' },
        { minutesAgo: 25, sender: 'contact', text: 'Paid!', hasPhoto: true },
      ],
    ],
    [
      students[0]?.id,
      [
        { minutesAgo: 1500, sender: 'contact', text: 'Is the library open on Saturday?', isInApp: true },
        { minutesAgo: 1470, sender: 'staff', text: 'Yes, until 13:00. See you there!', isInApp: true },
      ],
    ],
    [
      teachers[0]?.id,
      [
        {
          minutesAgo: 14,
          sender: 'contact',
          text: 'Hi! The projector in my room has no signal.',
          isInApp: true,
        },
        {
          minutesAgo: 12,
          sender: 'contact',
          text: 'Could someone look at it before my lesson?',
          isInApp: true,
        },
      ],
    ],
  ];
  for (const [contactId, messages] of conversations) {
    for (const message of messages) if (contactId) await seedMessage(context, contactId, message);
  }
  // The replies are history, so their delivery jobs find nothing to send.
  await sql`update outbound_messages set status = 'read', attempt_count = 1 where kind = 'staff_reply'`.execute(
    context.database,
  );
  // The reminders' history was added at the time of seeding.
  await sql`
    update conversations set last_message_at = (select max(at) from conversation_messages where conversation_id = conversations.id)
    where id in (select conversation_id from conversation_messages where sender = 'reminder')`.execute(
    context.database,
  );
}
