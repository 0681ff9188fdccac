import { z } from 'zod';
import { createFilterContext } from '../../access/filterContext.js';
import { defineRoute, fileResponseSchema } from '../../http/defineRoute.js';
import { issueAllStatements, issueRoyaltyStatement } from './issueService.js';
import { getRoyaltyStatementPdf } from './pdfService.js';
import { getNetworkRoyalties, getStatement, getUnitRoyalties } from './readService.js';
import {
  issueAllInputSchema,
  issueInputSchema,
  monthQuerySchema,
  networkRoyaltiesSchema,
  statementSchema,
  termsInputSchema,
  termsSchema,
  unitRoyaltiesSchema,
} from './schemas.js';
import { deleteTerms, setTerms } from './termsService.js';

export const royaltyRoutes = [
  defineRoute({
    operationId: 'getUnitRoyalties',
    method: 'get',
    path: '/units/{id}/royalties',
    permission: 'royalties.read',
    response: unitRoyaltiesSchema,
    handler: async (context, { params }) =>
      getUnitRoyalties(await createFilterContext(context, { unitId: params.id })),
  }),
  defineRoute({
    operationId: 'setRoyaltyTerms',
    method: 'put',
    path: '/units/{id}/royalty-terms',
    permission: 'royalties.manage',
    body: termsInputSchema,
    response: termsSchema,
    handler: (context, { body }) => setTerms(context, body),
  }),
  defineRoute({
    operationId: 'deleteRoyaltyTerms',
    method: 'delete',
    path: '/royalty-terms/{id}',
    permission: 'royalties.manage',
    handler: (context, { params }) => deleteTerms(context, params.id),
  }),
  defineRoute({
    operationId: 'getRoyaltyStatement',
    method: 'get',
    path: '/units/{id}/royalty-statement',
    permission: 'royalties.read',
    query: monthQuerySchema,
    response: statementSchema,
    handler: async (context, { params, query }) =>
      getStatement(await createFilterContext(context, { unitId: params.id }), query.month),
  }),
  defineRoute({
    operationId: 'getNetworkRoyalties',
    method: 'get',
    path: '/royalty-statements',
    permission: 'royalties.manage',
    query: monthQuerySchema,
    response: networkRoyaltiesSchema,
    handler: (context, { query }) => getNetworkRoyalties(context, query.month),
  }),
  defineRoute({
    operationId: 'issueRoyaltyStatement',
    method: 'post',
    path: '/royalty-statements',
    permission: 'royalties.manage',
    body: issueInputSchema,
    response: statementSchema,
    status: 201,
    handler: (context, { body }) => issueRoyaltyStatement(context, body),
  }),
  defineRoute({
    operationId: 'issueAllRoyaltyStatements',
    method: 'post',
    path: '/royalty-statements/issue-all',
    permission: 'royalties.manage',
    body: issueAllInputSchema,
    response: z.object({ issuedCount: z.number() }),
    handler: (context, { body }) => issueAllStatements(context, body),
  }),
  defineRoute({
    operationId: 'getRoyaltyStatementPdf',
    method: 'get',
    path: '/royalty-statements/{id}/pdf',
    permission: 'royalties.read',
    response: fileResponseSchema,
    handler: (context, { params }) => getRoyaltyStatementPdf(context, params.id),
  }),
];
