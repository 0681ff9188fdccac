import { z } from 'zod';
import { defineRoute } from '../../http/defineRoute.js';
import { makeUpSchema } from '../../modules/absences/index.js';
import { trialSchema } from '../trials/index.js';
import { bookGuestSchema } from './schemas.js';
import { bookGuest } from './service.js';

export const guestBookingRoutes = [
  defineRoute({
    operationId: 'bookGuest',
    method: 'post',
    path: '/lessons/{id}/guests',
    permission: 'absences.report',
    body: bookGuestSchema,
    response: z.union([trialSchema, makeUpSchema]),
    status: 201,
    handler: (context, { params, body }) => bookGuest(context, params.id, body),
  }),
];
