import { z } from 'zod';
import { createTextSchema, dateSchema, expectedAmountSchema, idSchema } from '../../http/schemas.js';
import { classSummarySchema } from '../../modules/classes/index.js';
import { MAX_LEARNER_COUNT } from '../../modules/leads/index.js';
import { contactInputSchema, nullableRelationshipSchema } from '../../modules/people/index.js';
import {
  createEnrolmentSchema,
  enrolmentPreviewSchema,
  firstPaymentInputSchema,
  firstPaymentSchema,
} from '../enrolments/index.js';

const MAX_ADULT_COUNT = 4;

const memberSchema = contactInputSchema.omit({ whatsappOptOut: true }).partial().extend({
  /** Creates the record even when a likely match exists. */
  allowDuplicate: z.boolean().optional(),
});

const adultSchema = memberSchema.extend({
  /** An existing guardian, whose details stay. Without it, `fullName` is required. */
  guardianId: idSchema.optional(),
  relationship: nullableRelationshipSchema.optional(),
});
export type AdultInput = z.infer<typeof adultSchema>;

const learnerSchema = memberSchema.extend({
  /** An existing student, whose details stay. Without it, `fullName` is required. */
  studentId: idSchema.optional(),
  birthDate: dateSchema.nullish(),
});
export type LearnerInput = z.infer<typeof learnerSchema>;

export const familyMembersSchema = z.object({
  /** The first one pays. It may be empty for a single learner, whose own payer then pays. */
  adults: z.array(adultSchema).max(MAX_ADULT_COUNT),
  learners: z.array(learnerSchema).min(1).max(MAX_LEARNER_COUNT),
});
export type FamilyMembersInput = z.infer<typeof familyMembersSchema>;

const enrolledLearnerSchema = learnerSchema.extend({
  ...createEnrolmentSchema.pick({
    classId: true,
    startDate: true,
    discountId: true,
    discountPct: true,
    prorate: true,
    waiveEnrolmentFee: true,
    materialIds: true,
    expectedAgreedTotal: true,
  }).shape,
  /** Adds the learner to the full class's waiting list, with no terms or books. */
  joinsWaitingList: z.boolean().optional(),
  /** The learner of `leadId` who becomes this student. */
  leadLearnerId: idSchema.optional(),
});
export type EnrolledLearnerInput = z.infer<typeof enrolledLearnerSchema>;

export const familyPreviewInputSchema = familyMembersSchema.extend({
  learners: z.array(enrolledLearnerSchema).min(1).max(MAX_LEARNER_COUNT),
  /** Marks this lead as won. */
  leadId: idSchema.optional(),
});

export const enrolFamilySchema = familyPreviewInputSchema.extend({
  /** Sets the contact's choice. When omitted, the contact keeps their own, or takes the lead's opt-out. */
  whatsappOptOut: z.boolean().optional(),
  /** Invites the contact, if their `invitationState` is `available`. */
  invite: z.boolean().optional(),
  firstPayment: firstPaymentInputSchema.optional(),
  /** Compared with the preview's `firstPayment.amountDue`, whether or not it is paid now. */
  expectedAmount: expectedAmountSchema,
});
export type EnrolFamilyInput = z.infer<typeof enrolFamilySchema>;

/** The paying adult, or the learner who has none. */
const contactSchema = z.object({
  fullName: z.string(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  whatsappOptOut: z.boolean(),
  invitationState: z.enum(['available', 'no_email', 'has_account']),
});
export type FamilyContact = z.infer<typeof contactSchema>;

const learnerPreviewSchema = z.object({
  fullName: z.string(),
  className: z.string(),
  slots: classSummarySchema.shape.slots,
  offer: enrolmentPreviewSchema,
  materials: z.array(z.object({ title: z.string(), charge: z.string().nullable() })),
});

export const familyPreviewSchema = z
  .object({
    contact: contactSchema,
    /** Those who are enrolled, in the order of the request. */
    learners: z.array(learnerPreviewSchema),
    waitingLearners: z.array(
      z.object({ studentId: z.string(), fullName: z.string(), className: z.string() }),
    ),
    firstPayment: firstPaymentSchema,
    /** The tuition that is agreed beyond the first payment. Null when there is none. */
    laterTuition: z
      .object({ amount: z.string(), firstDueDate: z.string(), lastDueDate: z.string() })
      .nullable(),
  })
  .meta({ id: 'FamilyEnrolmentPreview' });
export type FamilyPreview = z.infer<typeof familyPreviewSchema>;

export const enrolledFamilySchema = familyPreviewSchema
  .extend({
    learners: z.array(
      learnerPreviewSchema.extend({
        studentId: z.string(),
        enrolmentId: z.string(),
        contractOutcome: z.enum(['generated', 'blocked', 'no_template']),
      }),
    ),
    receipt: z.object({ id: z.string(), number: z.number(), amount: z.string() }).nullable(),
    /** It holds no link, because the response is stored for repeats. */
    invitation: z.object({ userId: z.string(), isEmailQueued: z.boolean() }).nullable(),
  })
  .meta({ id: 'EnrolledFamily' });
export type EnrolledFamily = z.infer<typeof enrolledFamilySchema>;

export const classSuggestionQuerySchema = z.object({
  level: createTextSchema(60).optional(),
  age: z.coerce.number().int().min(0).max(130).optional(),
  /** Leaves out this student's classes, and counts a seat that is held for them as free. */
  studentId: idSchema.optional(),
});
export type ClassSuggestionQuery = z.infer<typeof classSuggestionQuerySchema>;
