import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.js';
import {
  amountSchema,
  booleanQuerySchema,
  createOptionalTextSchema,
  createTextSchema,
  expectedAmountSchema,
  idSchema,
} from '../../http/schemas.js';
import { materialFormatSchema, MAX_COPY_COUNT } from '../inventory/index.js';

export const MAX_LINE_COUNT = 50;
const MAX_GROUP_SIZE = 200;

export function hasUniqueValues(values: string[]): boolean {
  return new Set(values).size === values.length;
}

const orderStatusSchema = z
  .enum(['draft', 'submitted', 'grouped', 'priced', 'confirmed', 'received', 'cancelled'])
  .meta({ id: 'OrderStatus' });

export const orderActionSchema = z
  .enum([
    'submit',
    'price',
    'confirm',
    'receive',
    'edit',
    'reprice',
    'ungroup',
    'report_shortfall',
    'dismiss_shortfall',
    'credit_shortfall',
    'cancel',
  ])
  .meta({ id: 'OrderAction' });
export type OrderAction = z.infer<typeof orderActionSchema>;

const deliveryEventKindSchema = z.enum([
  'delivery',
  'shortfall_reported',
  'shortfall_dismissed',
  'shortfall_credited',
]);
export type DeliveryEventKind = z.infer<typeof deliveryEventKindSchema>;

const orderFields = {
  id: z.string(),
  unitId: z.string(),
  unitName: z.string(),
  number: z.number(),
  status: orderStatusSchema,
  groupId: z.string().nullable(),
  groupName: z.string().nullable(),
  /** Zero until the order is priced. */
  total: z.string(),
  currency: z.string(),
  /** The unit's current balance. */
  creditBalance: z.string(),
  isPriced: z.boolean(),
  copyCount: z.number(),
  /** In a received order, the other copies were credited back. */
  receivedCount: z.number(),
  /** The unit has asked the franchisor to credit the copies that have not arrived. */
  isShortfallReported: z.boolean(),
  updatedAt: z.date(),
};

export const orderSummarySchema = z.object(orderFields).meta({ id: 'OrderSummary' });
export type OrderSummary = z.infer<typeof orderSummarySchema>;

const priceLineFields = {
  catalogueItemId: z.string(),
  title: z.string(),
  format: materialFormatSchema,
  qty: z.number(),
  unitPrice: z.string().nullable(),
  suggestedUnitPrice: z.string().nullable(),
};

export const creditTransactionSchema = z
  .object({
    id: z.string(),
    unitId: z.string(),
    kind: z.enum(['adjustment', 'order', 'refund', 'royalty', 'transfer']),
    amount: z.string(),
    balanceAfter: z.string(),
    currency: z.string(),
    note: z.string().nullable(),
    orderId: z.string().nullable(),
    orderNumber: z.number().nullable(),
    counterpartUnitName: z.string().nullable(),
    /** The month of the royalty statement that it is for. */
    statementMonth: z.string().nullable(),
    byUserName: z.string().nullable(),
    at: z.date(),
  })
  .meta({ id: 'CreditTransaction' });
export type CreditTransaction = z.infer<typeof creditTransactionSchema>;

export const orderSchema = z
  .object({
    ...orderFields,
    note: z.string().nullable(),
    lines: z.array(z.object({ ...priceLineFields, id: z.string(), receivedQty: z.number() })),
    /** Oldest first. */
    timeline: z.array(
      z.object({
        id: z.string(),
        status: orderStatusSchema,
        /** Null for a change of status. */
        kind: deliveryEventKindSchema.nullable(),
        copyCount: z.number().nullable(),
        note: z.string().nullable(),
        byUserName: z.string().nullable(),
        at: z.date(),
      }),
    ),
    creditTransactions: z.array(creditTransactionSchema),
    /** What the caller may do with the order now. */
    allowedActions: z.array(orderActionSchema),
    /** The allowed action that advances the order. Null while it waits for someone else. */
    nextAction: orderActionSchema.nullable(),
    /** The credit that cancelling returns to the unit. Null unless the order is confirmed and has no delivery. */
    cancellationRefund: z.string().nullable(),
    /** The price of the copies that have not arrived. Null unless the order is confirmed. */
    shortfallRefund: z.string().nullable(),
  })
  .meta({ id: 'Order' });
export type Order = z.infer<typeof orderSchema>;

export const orderQuerySchema = pageQuerySchema.extend({
  status: orderStatusSchema.optional(),
  /** Submitted, grouped and priced orders and reported shortfalls, which wait for the franchisor. */
  waiting: booleanQuerySchema.optional(),
});
export type OrderQuery = z.infer<typeof orderQuerySchema>;

function createLinesSchema(minQty: number) {
  return z
    .array(z.object({ catalogueItemId: idSchema, qty: z.number().int().min(minQty).max(MAX_COPY_COUNT) }))
    .max(MAX_LINE_COUNT)
    .refine(
      (lines) => hasUniqueValues(lines.map((line) => line.catalogueItemId)),
      'catalogueItemId must be unique',
    );
}

export const orderInputSchema = z.object({
  lines: createLinesSchema(1).min(1),
  note: createOptionalTextSchema(500),
});
export type OrderInput = z.infer<typeof orderInputSchema>;

export const patchOrderSchema = orderInputSchema.extend({
  /** Adds or updates each line, or removes it when `qty` is 0. The order's other lines are kept. */
  lines: createLinesSchema(0).optional(),
});
export type PatchOrderInput = z.infer<typeof patchOrderSchema>;

export const priceOrderSchema = z.object({
  lines: z.array(z.object({ id: idSchema, unitPrice: amountSchema })).max(MAX_LINE_COUNT),
});
export type PriceOrderInput = z.infer<typeof priceOrderSchema>;

export const confirmOrderSchema = z.object({
  overrideReason: createOptionalTextSchema(500),
  expectedAmount: expectedAmountSchema,
});
export type ConfirmOrderInput = z.infer<typeof confirmOrderSchema>;

/** `expectedAmount` is compared with the group's `pricedTotal`. */
export const confirmOrderGroupSchema = z.object({ expectedAmount: expectedAmountSchema });

export const cancelOrderSchema = z.object({ reason: createOptionalTextSchema(500) });

const deliveryLineSchema = z.object({ id: idSchema, qty: z.number().int().min(0).max(MAX_COPY_COUNT) });
export type DeliveryLine = z.infer<typeof deliveryLineSchema>;

export const receiveOrderSchema = z.object({
  /** The copies of this delivery. The default is all that is outstanding. */
  lines: z
    .array(deliveryLineSchema)
    .max(MAX_LINE_COUNT)
    .refine((lines) => hasUniqueValues(lines.map((line) => line.id)), 'id must be unique')
    .optional(),
});

export const shortfallNoteSchema = z.object({ note: createOptionalTextSchema(500) });

/** `expectedAmount` is compared with the order's `shortfallRefund`. */
export const creditShortfallSchema = shortfallNoteSchema.extend({ expectedAmount: expectedAmountSchema });
export type CreditShortfallInput = z.infer<typeof creditShortfallSchema>;

const orderGroupFields = { id: z.string(), name: z.string(), currency: z.string(), createdAt: z.date() };

export const orderGroupSummarySchema = z
  .object({ ...orderGroupFields, orderCount: z.number(), waitingCount: z.number(), total: z.string() })
  .meta({ id: 'OrderGroupSummary' });
export type OrderGroupSummary = z.infer<typeof orderGroupSummarySchema>;

export const orderGroupSchema = orderGroupSummarySchema
  .extend({
    orders: z.array(orderSummarySchema),
    /** The sum of the orders that await confirmation. */
    pricedTotal: z.string(),
    /** One per title across the group. `unitPrice` is null unless all of its waiting orders share one. */
    lines: z.array(z.object({ ...priceLineFields, isWaiting: z.boolean() })),
  })
  .meta({ id: 'OrderGroup' });
export type OrderGroup = z.infer<typeof orderGroupSchema>;

export const createOrderGroupSchema = z.object({
  name: createTextSchema(100),
  orderIds: z.array(idSchema).min(1).max(MAX_GROUP_SIZE).refine(hasUniqueValues, 'orderIds must be unique'),
});
export type CreateOrderGroupInput = z.infer<typeof createOrderGroupSchema>;

export const priceOrderGroupSchema = z.object({
  lines: z.array(z.object({ catalogueItemId: idSchema, unitPrice: amountSchema })).max(1000),
});
export type PriceOrderGroupInput = z.infer<typeof priceOrderGroupSchema>;

const creditRefusalSchema = z
  .object({
    orderId: z.string(),
    orderNumber: z.number(),
    unitId: z.string(),
    unitName: z.string(),
    currency: z.string(),
    total: z.string(),
    creditBalance: z.string(),
    shortfallAmount: z.string(),
  })
  .meta({ id: 'CreditRefusal' });
export type CreditRefusal = z.infer<typeof creditRefusalSchema>;

export const confirmationResultSchema = z.object({
  confirmedOrderIds: z.array(z.string()),
  refusals: z.array(creditRefusalSchema),
});
export type ConfirmationResult = z.infer<typeof confirmationResultSchema>;

export const adjustCreditSchema = z.object({
  /** Negative to remove credit. */
  amount: z.string().regex(/^-?\d{1,12}(\.\d{1,6})?$/),
  note: createTextSchema(500),
});
export type AdjustCreditInput = z.infer<typeof adjustCreditSchema>;

export const transferCreditSchema = z.object({
  toUnitId: idSchema,
  amount: amountSchema,
  note: createTextSchema(500),
});
export type TransferCreditInput = z.infer<typeof transferCreditSchema>;
