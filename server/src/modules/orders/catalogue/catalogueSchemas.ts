import { z } from 'zod';
import { pageQuerySchema } from '../../../http/pagination.js';
import {
  amountSchema,
  booleanQuerySchema,
  createOptionalTextSchema,
  createTextSchema,
  idSchema,
  searchSchema,
} from '../../../http/schemas.js';
import { materialFormatSchema, textbookUrlSchema } from '../../inventory/index.js';
import { hasUniqueValues } from '../schemas.js';

export const catalogueItemSchema = z
  .object({
    id: z.string(),
    title: z.string(),
    format: materialFormatSchema,
    isbn: z.string().nullable(),
    textbookUrl: z.string().nullable(),
    active: z.boolean(),
    prices: z.array(
      z.object({
        currency: z.string(),
        unitPrice: z.string().nullable(),
        studentPrice: z.string().nullable(),
      }),
    ),
  })
  .meta({ id: 'CatalogueItem' });
export type CatalogueItem = z.infer<typeof catalogueItemSchema>;

const cataloguePriceInputSchema = z.object({
  currency: z.string().regex(/^[A-Z]{3}$/),
  unitPrice: amountSchema.nullish(),
  studentPrice: amountSchema.nullish(),
});
export type CataloguePriceInput = z.infer<typeof cataloguePriceInputSchema>;

export const createCatalogueItemSchema = z.object({
  title: createTextSchema(200),
  format: materialFormatSchema,
  isbn: createOptionalTextSchema(20),
  textbookUrl: textbookUrlSchema,
  /** False keeps the item out of new orders. */
  active: z.boolean().optional(),
  /** Replaces the prices in every currency. */
  prices: z
    .array(cataloguePriceInputSchema)
    .max(50)
    .refine((prices) => hasUniqueValues(prices.map((price) => price.currency)), 'currency must be unique')
    .optional(),
});
export type CreateCatalogueItemInput = z.infer<typeof createCatalogueItemSchema>;

export const updateCatalogueItemSchema = createCatalogueItemSchema
  .omit({ format: true })
  .extend({
    /** Sets the given amounts, and keeps the other amounts and currencies. */
    priceChanges: createCatalogueItemSchema.shape.prices,
  })
  .partial();
export type UpdateCatalogueItemInput = z.infer<typeof updateCatalogueItemSchema>;

export const catalogueQuerySchema = pageQuerySchema.extend({
  active: booleanQuerySchema.optional(),
  search: searchSchema,
});
export type CatalogueQuery = z.infer<typeof catalogueQuerySchema>;

export const catalogueCurrenciesSchema = z.object({ currencies: z.array(z.string()) });

export const classBookSchema = z
  .object({
    catalogueItemId: z.string(),
    title: z.string(),
    format: materialFormatSchema,
    active: z.boolean(),
    /** The class's active students who neither hold nor have reserved a copy. */
    studentsWithoutCopyCount: z.number(),
    /** The same, in the unit's other classes that use the book and so share its stock. */
    otherStudentsWithoutCopyCount: z.number(),
    availableCount: z.number(),
    onOrderCount: z.number(),
    suggestedQty: z.number(),
  })
  .meta({ id: 'ClassBook' });
export type ClassBook = z.infer<typeof classBookSchema>;

export const MAX_CLASS_BOOK_COUNT = 20;

const classBookIdsSchema = z.array(idSchema).max(MAX_CLASS_BOOK_COUNT);

export const setClassBooksSchema = z.object({
  catalogueItemIds: classBookIdsSchema.refine(hasUniqueValues, 'catalogueItemIds must be unique'),
});

export const patchClassBooksSchema = z
  .object({ addedItemIds: classBookIdsSchema, removedItemIds: classBookIdsSchema })
  .partial();
export type PatchClassBooksInput = z.infer<typeof patchClassBooksSchema>;
