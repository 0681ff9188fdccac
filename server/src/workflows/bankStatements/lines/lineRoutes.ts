import { defineRoute } from '../../../http/defineRoute.js';
import { matchLine, previewMatch } from './creditService.js';
import {
  createLineExpenseSchema,
  lineSchema,
  linkExpenseSchema,
  matchLineSchema,
  matchPreviewSchema,
} from './lineSchemas.js';
import { createLineExpense, ignoreLine, linkLineExpense, undoLine } from './lineService.js';

export const bankLineRoutes = [
  defineRoute({
    operationId: 'previewBankLineMatch',
    method: 'post',
    path: '/bank-lines/{id}/match-preview',
    permission: 'bankStatements.manage',
    transaction: false,
    body: matchLineSchema,
    response: matchPreviewSchema,
    handler: (context, { params, body }) => previewMatch(context, params.id, body.parts),
  }),
  defineRoute({
    operationId: 'matchBankLine',
    method: 'post',
    path: '/bank-lines/{id}/match',
    permission: 'bankStatements.manage',
    body: matchLineSchema,
    response: lineSchema,
    handler: (context, { params, body }) => matchLine(context, params.id, body.parts),
  }),
  defineRoute({
    operationId: 'createBankLineExpense',
    method: 'post',
    path: '/bank-lines/{id}/expense',
    permission: 'bankStatements.manage',
    body: createLineExpenseSchema,
    response: lineSchema,
    handler: (context, { params, body }) => createLineExpense(context, params.id, body.category),
  }),
  defineRoute({
    operationId: 'linkBankLineExpense',
    method: 'post',
    path: '/bank-lines/{id}/expense-link',
    permission: 'bankStatements.manage',
    body: linkExpenseSchema,
    response: lineSchema,
    handler: (context, { params, body }) => linkLineExpense(context, params.id, body.expenseId),
  }),
  defineRoute({
    operationId: 'ignoreBankLine',
    method: 'post',
    path: '/bank-lines/{id}/ignore',
    permission: 'bankStatements.manage',
    response: lineSchema,
    handler: (context, { params }) => ignoreLine(context, params.id),
  }),
  defineRoute({
    operationId: 'undoBankLine',
    method: 'post',
    path: '/bank-lines/{id}/undo',
    permission: 'bankStatements.manage',
    response: lineSchema,
    handler: (context, { params }) => undoLine(context, params.id),
  }),
];
