import { runInTransaction } from '../../../context.js';
import { getIpAddress } from '../../../http/clientAddress.js';
import { defineRoute, fileResponseSchema } from '../../../http/defineRoute.js';
import { documentSchema } from '../schemas.js';
import { renderAcceptanceRecord } from './acceptanceRecord.js';
import { acceptContract, getContractRow, voidContract } from './acceptanceService.js';
import { createAcceptanceLink, remindPayer, revokeAcceptanceLinks } from './requestService.js';
import { acceptanceLinkSchema, acceptContractSchema, voidContractSchema } from './schemas.js';

export const acceptanceRoutes = [
  defineRoute({
    operationId: 'acceptContract',
    method: 'post',
    path: '/documents/{id}/accept',
    permission: 'documents.read',
    body: acceptContractSchema,
    response: documentSchema,
    handler: (context, { params, body, request }) =>
      acceptContract(context, params.id, { ...body, ipAddress: getIpAddress(request) }),
  }),
  defineRoute({
    operationId: 'voidContract',
    method: 'post',
    path: '/documents/{id}/void',
    permission: 'documents.manage',
    body: voidContractSchema,
    response: documentSchema,
    handler: (context, { params, body }) => voidContract(context, params.id, body.reason),
  }),
  defineRoute({
    operationId: 'remindContractPayer',
    method: 'post',
    path: '/documents/{id}/reminders',
    permission: 'documents.manage',
    response: documentSchema,
    handler: (context, { params }) => remindPayer(context, params.id),
  }),
  defineRoute({
    operationId: 'createAcceptanceLink',
    method: 'post',
    path: '/documents/{id}/acceptance-links',
    permission: 'documents.manage',
    transaction: false,
    response: acceptanceLinkSchema,
    status: 201,
    handler: (context, { params }) =>
      runInTransaction(context, (transaction) => createAcceptanceLink(transaction, params.id)),
  }),
  defineRoute({
    operationId: 'revokeAcceptanceLinks',
    method: 'delete',
    path: '/documents/{id}/acceptance-links',
    permission: 'documents.manage',
    handler: (context, { params }) => revokeAcceptanceLinks(context, params.id),
  }),
  defineRoute({
    operationId: 'downloadAcceptanceRecord',
    method: 'get',
    path: '/documents/{id}/acceptance-record',
    permission: 'documents.read',
    rateLimit: 'export',
    response: fileResponseSchema,
    handler: async (context, { params }) =>
      renderAcceptanceRecord(context, await getContractRow(context, params.id)),
  }),
];
