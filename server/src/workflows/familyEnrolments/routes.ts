import { z } from 'zod';
import { defineRoute } from '../../http/defineRoute.js';
import { classSummarySchema } from '../../modules/classes/index.js';
import { checkMembers } from './memberService.js';
import { findJoinableLevels, findSuggestedClasses } from './queries.js';
import {
  classSuggestionQuerySchema,
  enrolFamilySchema,
  enrolledFamilySchema,
  familyMembersSchema,
  familyPreviewInputSchema,
  familyPreviewSchema,
} from './schemas.js';
import { enrolFamily, previewFamily } from './service.js';

export const familyEnrolmentRoutes = [
  defineRoute({
    operationId: 'checkFamilyMembers',
    method: 'post',
    path: '/family-enrolments/check',
    permission: 'enrolments.manage',
    body: familyMembersSchema,
    transaction: false,
    handler: (context, { body }) => checkMembers(context, body),
  }),
  defineRoute({
    operationId: 'suggestClasses',
    method: 'get',
    path: '/classes/suggestions',
    permission: 'enrolments.manage',
    query: classSuggestionQuerySchema,
    response: z.object({ items: z.array(classSummarySchema), levels: z.array(z.string()) }),
    handler: async (context, { query }) => ({
      items: await findSuggestedClasses(context, query),
      levels: await findJoinableLevels(context),
    }),
  }),
  defineRoute({
    operationId: 'previewFamilyEnrolment',
    method: 'post',
    path: '/family-enrolments/preview',
    permission: 'enrolments.manage',
    body: familyPreviewInputSchema,
    response: familyPreviewSchema,
    transaction: false,
    handler: (context, { body }) => previewFamily(context, body),
  }),
  defineRoute({
    operationId: 'enrolFamily',
    method: 'post',
    path: '/family-enrolments',
    permission: 'enrolments.manage',
    body: enrolFamilySchema,
    response: enrolledFamilySchema,
    status: 201,
    handler: (context, { body }) => enrolFamily(context, body),
  }),
];
