import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.js';
import {
  booleanQuerySchema,
  createOptionalTextSchema,
  createTextSchema,
  idSchema,
} from '../../http/schemas.js';

const MAX_TEXT_LENGTH = 2000;

const audienceSchema = z.enum(['class', 'unit', 'network']).meta({ id: 'AnnouncementAudience' });

export const announcementSchema = z
  .object({
    id: z.string(),
    audience: audienceSchema,
    classId: z.string().nullable(),
    /** The class's name, or else that of the unit that sent it. */
    audienceName: z.string(),
    title: z.string().nullable(),
    text: z.string(),
    attachment: z.union([z.object({ name: z.string(), contentType: z.string() }), z.null()]),
    authorName: z.string().nullable(),
    createdAt: z.date(),
    /** Null for a recipient. */
    delivery: z.union([
      z.object({
        /** From 0 to 1, which it reaches when every recipient has the notification. */
        progress: z.number(),
        recipientCount: z.number(),
        /** The recipients who opened it in the app. */
        readCount: z.number(),
      }),
      z.null(),
    ]),
    allowedActions: z.array(z.enum(['delete']).meta({ id: 'AnnouncementAction' })),
  })
  .meta({ id: 'Announcement' });
export type Announcement = z.infer<typeof announcementSchema>;

export const announcementQuerySchema = pageQuerySchema.extend({ classId: idSchema.optional() });
export type AnnouncementQuery = z.infer<typeof announcementQuerySchema>;

export const audienceInputSchema = z.object({
  /** Without it, the audience is the active unit, or the network for a franchisor who has selected none. */
  classId: idSchema.nullish(),
  /** False keeps it in the app. Otherwise copies go by the channel that each unit chose for announcements. */
  sendsCopies: z.boolean().default(true),
});
export type AudienceInput = z.infer<typeof audienceInputSchema>;

export const createAnnouncementSchema = audienceInputSchema.extend({
  title: createOptionalTextSchema(100),
  text: createTextSchema(MAX_TEXT_LENGTH),
});
export type CreateAnnouncementInput = z.infer<typeof createAnnouncementSchema>;

/** The same fields as multipart text, which writes each line break as CRLF. */
export const uploadAnnouncementSchema = createAnnouncementSchema.extend({
  text: z
    .string()
    .overwrite((text) => text.replaceAll('\r\n', '\n'))
    .pipe(createTextSchema(MAX_TEXT_LENGTH)),
  sendsCopies: booleanQuerySchema.default(true),
});

const reachShape = { hasApp: z.boolean(), hasWhatsApp: z.boolean(), hasEmail: z.boolean() };

export const announcementPreviewSchema = z
  .object({
    studentCount: z.number(),
    /** Guardians and students, each once. */
    recipientCount: z.number(),
    appCount: z.number(),
    whatsAppCount: z.number(),
    emailCount: z.number(),
    /** The students in whose family nobody would get it. */
    unreachedStudentCount: z.number(),
    /** How the first students' families get it, the unreached ones first. It holds no contact. */
    students: z.array(z.object({ id: z.string(), fullName: z.string(), ...reachShape })),
  })
  .meta({ id: 'AnnouncementPreview' });
export type AnnouncementPreview = z.infer<typeof announcementPreviewSchema>;

export const announcementStudentSchema = z
  .object({
    id: z.string(),
    fullName: z.string(),
    /** True when anyone in the family opened it in the app. */
    isRead: z.boolean(),
    ...reachShape,
  })
  .meta({ id: 'AnnouncementStudent' });
export type AnnouncementStudent = z.infer<typeof announcementStudentSchema>;
