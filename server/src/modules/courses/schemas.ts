import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.js';
import {
  amountSchema,
  booleanQuerySchema,
  createTextSchema,
  dateSchema,
  idSchema,
  searchSchema,
} from '../../http/schemas.js';
import { billingModeSchema, classSummarySchema, createClassSchema } from '../classes/index.js';
import { createAssessmentSchema } from '../grades/index.js';
import { MAX_CLASS_BOOK_COUNT } from '../orders/index.js';
import { currencySchema } from '../units/index.js';

const MAX_LESSON_NUMBER = 300;

const courseAssessmentSchema = createAssessmentSchema
  .omit({ date: true })
  .extend({
    /** Null is the class's last lesson. */
    lessonNumber: z.number().int().min(1).max(MAX_LESSON_NUMBER).nullable(),
  })
  .meta({ id: 'CourseAssessment' });

export const courseAssessmentsSchema = z.array(courseAssessmentSchema).max(30);

const courseFieldsSchema = z.object({
  name: createClassSchema.shape.name,
  language: createTextSchema(60),
  level: createClassSchema.shape.level,
  hours: z.number().min(0.5).max(2000).multipleOf(0.25),
  /** The seats of a new class. */
  capacity: createClassSchema.shape.capacity.optional(),
  /** One for each lesson, in order. */
  topics: z.array(createTextSchema(200)).max(MAX_LESSON_NUMBER).optional(),
  assessments: courseAssessmentsSchema.optional(),
  /** Null, like a null `minimumAttendancePct`, leaves the pass mark to each unit's settings. */
  passingGrade: z.number().min(0).max(10).multipleOf(0.01).nullish(),
  minimumAttendancePct: z.number().min(0).max(100).multipleOf(0.01).nullish(),
  catalogueItemIds: z.array(idSchema).max(MAX_CLASS_BOOK_COUNT).optional(),
  nextCourseId: idSchema.nullish(),
});

export const createCourseSchema = courseFieldsSchema.extend({
  /** The new course starts with the unit's prices for this one. */
  copiedFromCourseId: idSchema.optional(),
});
export type CreateCourseInput = z.infer<typeof createCourseSchema>;

export const updateCourseSchema = courseFieldsSchema
  .extend({ published: z.boolean(), archived: z.boolean() })
  .partial();
export type UpdateCourseInput = z.infer<typeof updateCourseSchema>;

export const courseQuerySchema = pageQuerySchema.extend({
  archived: booleanQuerySchema.optional(),
  search: searchSchema,
});
export type CourseQuery = z.infer<typeof courseQuerySchema>;

const coursePriceSchema = z
  .object({
    /** The price applies to the classes that start from this day until the next price's. */
    startDate: z.string(),
    billingMode: billingModeSchema,
    tuitionAmount: z.string(),
    installmentCount: z.number().nullable(),
  })
  .meta({ id: 'CoursePrice' });
export type CoursePrice = z.infer<typeof coursePriceSchema>;

export const courseSummarySchema = z
  .object({
    id: z.string(),
    name: z.string(),
    language: z.string(),
    level: z.string(),
    hours: z.number(),
    capacity: z.number(),
    published: z.boolean(),
    /** False for a course that the franchisor shares with the active unit. */
    isOwn: z.boolean(),
    /** False when it is archived, or is the franchisor's and no longer published. It then takes no new class. */
    isAvailable: z.boolean(),
    /** The active unit's price for a class that starts today. */
    currentPrice: z.union([coursePriceSchema, z.null()]),
  })
  .meta({ id: 'CourseSummary' });
export type CourseSummary = z.infer<typeof courseSummarySchema>;

export const courseSchema = z
  .object({
    ...courseSummarySchema.shape,
    topics: z.array(z.string()),
    assessments: courseAssessmentsSchema,
    passingGrade: z.number().nullable(),
    minimumAttendancePct: z.number().nullable(),
    books: z.array(
      z.object({ catalogueItemId: z.string(), title: z.string(), format: z.enum(['physical', 'digital']) }),
    ),
    nextCourse: z.object({ id: z.string(), name: z.string() }).nullable(),
    /** The active unit's, oldest first. */
    prices: z.array(coursePriceSchema),
    allowedActions: z.array(
      z
        .enum(['createClass', 'setPrice', 'copy', 'edit', 'publish', 'unpublish', 'archive', 'restore'])
        .meta({ id: 'CourseAction' }),
    ),
  })
  .meta({ id: 'Course' });
export type Course = z.infer<typeof courseSchema>;

export const priceChangeSchema = z.object({
  startDate: dateSchema,
  /** Null removes the price that starts on `startDate`. */
  price: z
    .object({
      billingMode: billingModeSchema,
      tuitionAmount: amountSchema,
      installmentCount: createClassSchema.shape.installmentCount,
    })
    .nullable(),
  /** The classes of the preview that take the new price. Defaults to the preselected ones. */
  classIds: z.array(idSchema).max(1000).optional(),
});
export type PriceChangeInput = z.infer<typeof priceChangeSchema>;

export const priceChangePreviewSchema = z
  .object({
    /** The prices in force on `startDate` before and after the change. */
    previousPrice: z.union([coursePriceSchema, z.null()]),
    newPrice: z.union([coursePriceSchema, z.null()]),
    /** The classes that can take `newPrice` for their future enrolments. */
    classes: z.array(
      classSummarySchema
        .pick({
          id: true,
          name: true,
          startDate: true,
          billingMode: true,
          tuitionAmount: true,
          studentCount: true,
        })
        .extend({
          /** True when the class starts within the new price's period and has no price of its own. */
          isPreselected: z.boolean(),
        }),
    ),
  })
  .meta({ id: 'PriceChangePreview' });

export const networkPricesSchema = z
  .object({
    /** The currency of the most schools is first. */
    currencies: z.array(z.string()),
    /** The schools' current and future prices. The one that the most schools have is first. */
    prices: z.array(z.object({ currency: z.string(), price: coursePriceSchema, unitCount: z.number() })),
    unpricedUnitCount: z.number(),
  })
  .meta({ id: 'NetworkCoursePrices' });
export type NetworkPrices = z.infer<typeof networkPricesSchema>;

export const networkPricePreviewInputSchema = priceChangeSchema
  .omit({ classIds: true })
  .extend({ currency: currencySchema });
export type NetworkPricePreviewInput = z.infer<typeof networkPricePreviewInputSchema>;

export const networkPriceChangeSchema = networkPricePreviewInputSchema.extend({
  /** The schools of the preview that take the change. */
  unitIds: z.array(idSchema).min(1).max(1000),
});
export type NetworkPriceChangeInput = z.infer<typeof networkPriceChangeSchema>;

export const networkPricePreviewSchema = z
  .object({
    /** The schools in the currency, grouped by their amounts before and after. The largest group is first. */
    groups: z.array(
      priceChangePreviewSchema.omit({ classes: true }).extend({
        units: z.array(z.object({ id: z.string(), name: z.string() })),
        /** The preselected classes of those schools, which take `newPrice`. */
        classCount: z.number(),
      }),
    ),
  })
  .meta({ id: 'NetworkPricePreview' });
export type NetworkPricePreview = z.infer<typeof networkPricePreviewSchema>;

export const classPlanInputSchema = createClassSchema
  .pick({ startDate: true, slots: true })
  .partial({ slots: true });
export type ClassPlanInput = z.infer<typeof classPlanInputSchema>;

export const classPlanSchema = z
  .object({
    /** The day on which the slots complete the course's hours. Null without `slots`. */
    endDate: z.string().nullable(),
    price: z.union([coursePriceSchema, z.null()]),
  })
  .meta({ id: 'ClassPlan' });
export type ClassPlan = z.infer<typeof classPlanSchema>;
