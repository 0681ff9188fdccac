import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.js';
import {
  amountSchema,
  createOptionalTextSchema,
  createTextSchema,
  expectedAmountSchema,
  httpsUrlSchema,
  idSchema,
  searchSchema,
} from '../../http/schemas.js';

export const MAX_COPY_COUNT = 1000;
const MAX_ISSUED_COUNT = 20;

export const materialFormatSchema = z.enum(['physical', 'digital']).meta({ id: 'MaterialFormat' });

const materialStatusSchema = z
  .enum(['available', 'reserved', 'withdrawn', 'written_off'])
  .meta({ id: 'MaterialStatus' });

const materialActionSchema = z
  .enum(['reserve', 'release', 'withdraw', 'return', 'write_off'])
  .meta({ id: 'MaterialAction' });
export type MaterialAction = z.infer<typeof materialActionSchema>;

const adjustmentSchema = z.enum(['release', 'write_off']);

/** Omitted keeps the stored value; null or blank clears it. */
export const textbookUrlSchema = z.union([httpsUrlSchema, z.literal('').transform(() => null)]).nullish();

export const materialIdsSchema = z.array(idSchema).max(MAX_ISSUED_COUNT);

const bookFields = {
  title: z.string(),
  format: materialFormatSchema,
  price: z.string(),
  currency: z.string(),
};

export const materialSchema = z
  .object({
    id: z.string(),
    unitId: z.string(),
    number: z.number(),
    titleId: z.string(),
    ...bookFields,
    isbn: z.string().nullable(),
    textbookUrl: z.string().nullable(),
    /** Identifies the uploaded PDF, which is at `/materials/{id}/pdf`. */
    pdfKey: z.string().nullable(),
    status: materialStatusSchema,
    updatedAt: z.date(),
    holderStudentId: z.string().nullable(),
    holderName: z.string().nullable(),
    /** The amount that issuing the copy now would invoice. Null when it would raise no invoice. */
    issueCharge: z.string().nullable(),
    /** What staff can do with the copy in its status. */
    allowedActions: z.array(materialActionSchema),
    /** The invoice of the current withdrawal. */
    invoice: z
      .object({
        id: z.string(),
        number: z.number(),
        total: z.string(),
        status: z.enum(['open', 'partial', 'paid', 'cancelled']),
      })
      .nullable(),
  })
  .meta({ id: 'Material' });
export type Material = z.infer<typeof materialSchema>;

export const materialTitleSchema = z
  .object({
    /** Also the id of the title's first copy. The id of any other copy also identifies the title. */
    id: z.string(),
    ...bookFields,
    isbn: z.string().nullable(),
    textbookUrl: z.string().nullable(),
    /** Identifies the uploaded PDF, which is at `/materials/{id}/pdf`. */
    pdfKey: z.string().nullable(),
    /** The catalogue item that the title was ordered as. */
    catalogueItemId: z.string().nullable(),
    /** The amount that issuing a copy invoices. Null when it creates no invoice. */
    issueCharge: z.string().nullable(),
    availableCount: z.number(),
    reservedCount: z.number(),
    withdrawnCount: z.number(),
    writtenOffCount: z.number(),
  })
  .meta({ id: 'MaterialTitle' });
export type MaterialTitle = z.infer<typeof materialTitleSchema>;

export const issuableMaterialSchema = z
  .object({
    /** The copy reserved for the student, else the first available one. */
    id: z.string(),
    titleId: z.string(),
    ...bookFields,
    availableCount: z.number(),
    /** The amount that issuing the copy invoices. Null when it creates no invoice. */
    issueCharge: z.string().nullable(),
    isReserved: z.boolean(),
    isAlreadyHeld: z.boolean(),
    isClassBook: z.boolean(),
  })
  .meta({ id: 'IssuableMaterial' });
export type IssuableMaterial = z.infer<typeof issuableMaterialSchema>;

export const materialTransactionSchema = z
  .object({
    id: z.string(),
    materialId: z.string(),
    materialNumber: z.number(),
    title: z.string(),
    type: z.enum(['receive', 'reserve', 'withdraw', 'return', 'adjust']),
    adjustment: adjustmentSchema.nullable(),
    studentId: z.string().nullable(),
    studentName: z.string().nullable(),
    orderId: z.string().nullable(),
    orderNumber: z.number().nullable(),
    invoiceId: z.string().nullable(),
    invoiceNumber: z.number().nullable(),
    invoiceTotal: z.string().nullable(),
    note: z.string().nullable(),
    byUserId: z.string().nullable(),
    byUserName: z.string().nullable(),
    at: z.date(),
  })
  .meta({ id: 'MaterialTransaction' });
export type MaterialTransaction = z.infer<typeof materialTransactionSchema>;

const materialFilterSchema = pageQuerySchema.extend({
  status: materialStatusSchema.optional(),
  format: materialFormatSchema.optional(),
});

export const materialQuerySchema = materialFilterSchema.extend({ titleId: idSchema.optional() });
export type MaterialQuery = z.infer<typeof materialQuerySchema>;

export const materialTitleQuerySchema = materialFilterSchema.extend({ search: searchSchema });
export type MaterialTitleQuery = z.infer<typeof materialTitleQuerySchema>;

export const issuableMaterialQuerySchema = pageQuerySchema.extend({
  studentId: idSchema.optional(),
  classId: idSchema.optional(),
  search: searchSchema,
});
export type IssuableMaterialQuery = z.infer<typeof issuableMaterialQuerySchema>;

export const receiveMaterialsSchema = z.object({
  title: createTextSchema(200),
  format: materialFormatSchema,
  price: amountSchema,
  quantity: z.number().int().min(1).max(MAX_COPY_COUNT).default(1),
  isbn: createOptionalTextSchema(20),
  textbookUrl: textbookUrlSchema,
});
export type ReceiveMaterialsInput = z.infer<typeof receiveMaterialsSchema>;

export const receiveTitleCopiesSchema = receiveMaterialsSchema.pick({ quantity: true });

export const updateMaterialTitleSchema = receiveMaterialsSchema
  .pick({ title: true, price: true, isbn: true, textbookUrl: true })
  .partial();
export type UpdateMaterialTitleInput = z.infer<typeof updateMaterialTitleSchema>;

export const createMaterialTransactionSchema = z.object({
  type: z.enum(['reserve', 'withdraw', 'return', 'adjust']),
  /** Required to reserve, and to withdraw a copy that is not reserved. */
  studentId: idSchema.optional(),
  /** For `adjust`. The default is `release` for a reserved copy, else `write_off`. */
  adjustment: adjustmentSchema.optional(),
  /** For `return`: also cancels the copy's unpaid invoice. */
  cancelInvoice: z.boolean().optional(),
  /** For `withdraw`: compared with the copy's invoice, if one is raised. */
  expectedAmount: expectedAmountSchema,
  note: createOptionalTextSchema(500),
});
export type CreateMaterialTransactionInput = z.infer<typeof createMaterialTransactionSchema>;

/** In the order of `materialIds`. Each is compared with its copy's invoice, if one is raised. */
export const expectedMaterialAmountsSchema = z.array(amountSchema).max(MAX_ISSUED_COUNT).optional();

export const issueMaterialsSchema = z.object({
  materialIds: materialIdsSchema.min(1),
  expectedMaterialAmounts: expectedMaterialAmountsSchema,
});
