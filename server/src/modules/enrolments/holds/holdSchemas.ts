import { z } from 'zod';
import { pageQuerySchema } from '../../../http/pagination.js';
import { idSchema } from '../../../http/schemas.js';
import { classSummarySchema } from '../../classes/index.js';

export const seatHoldSchema = z
  .object({
    id: z.string(),
    kind: z.enum(['waiting_list', 'renewal']),
    status: z.enum(['waiting', 'held', 'accepted', 'declined', 'expired', 'withdrawn']),
    /** 1 is next in line. Null unless the status is `waiting`. */
    position: z.number().nullable(),
    expiresAt: z.date().nullable(),
    /** The last day of the hold, in the unit's time zone. */
    endDate: z.string().nullable(),
    createdAt: z.date(),
    studentId: z.string(),
    studentName: z.string(),
    classId: z.string(),
    className: z.string(),
    level: z.string(),
    slots: classSummarySchema.shape.slots,
    allowedActions: z.array(
      z
        .enum(['accept', 'decline', 'enrol', 'extend', 'prioritize', 'rejoin', 'withdraw'])
        .meta({ id: 'SeatHoldAction' }),
    ),
  })
  .meta({ id: 'SeatHold' });
export type SeatHold = z.infer<typeof seatHoldSchema>;
export type SeatHoldAction = SeatHold['allowedActions'][number];

export const seatHoldQuerySchema = pageQuerySchema.extend({
  classId: idSchema.optional(),
  studentId: idSchema.optional(),
});
export type SeatHoldQuery = z.infer<typeof seatHoldQuerySchema>;
