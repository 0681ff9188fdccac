import { defineRoute, fileResponseSchema } from '../../../http/defineRoute.js';
import { createPageSchema } from '../../../http/pagination.js';
import { getUploadedFile } from '../../../http/requestInput.js';
import { assertImageNotDamaged } from '../../files/index.js';
import {
  createExpenseSchema,
  expenseCategoriesSchema,
  expenseQuerySchema,
  expenseSchema,
  expenseTotalsQuerySchema,
  expenseTotalsSchema,
  updateExpenseSchema,
} from './expenseSchemas.js';
import {
  createExpense,
  deleteExpense,
  getExpense,
  getExpenseTotals,
  listExpenseCategories,
  listExpenses,
  updateExpense,
} from './expenseService.js';
import { attachExpensePhoto, deleteExpensePhoto, openExpensePhoto } from './photoService.js';

export const expenseRoutes = [
  defineRoute({
    operationId: 'listExpenses',
    method: 'get',
    path: '/expenses',
    permission: 'expenses.manage',
    query: expenseQuerySchema,
    response: createPageSchema(expenseSchema),
    handler: (context, { query }) => listExpenses(context, query),
  }),
  defineRoute({
    operationId: 'getExpenseTotals',
    method: 'get',
    path: '/expenses/totals',
    permission: 'expenses.manage',
    query: expenseTotalsQuerySchema,
    response: expenseTotalsSchema,
    handler: (context, { query }) => getExpenseTotals(context, query.month),
  }),
  defineRoute({
    operationId: 'listExpenseCategories',
    method: 'get',
    path: '/expenses/categories',
    permission: 'expenses.manage',
    response: expenseCategoriesSchema,
    handler: (context) => listExpenseCategories(context),
  }),
  defineRoute({
    operationId: 'createExpense',
    method: 'post',
    path: '/expenses',
    permission: 'expenses.manage',
    body: createExpenseSchema,
    response: expenseSchema,
    status: 201,
    handler: (context, { body }) => createExpense(context, body),
  }),
  defineRoute({
    operationId: 'getExpense',
    method: 'get',
    path: '/expenses/{id}',
    permission: 'expenses.manage',
    response: expenseSchema,
    handler: (context, { params }) => getExpense(context, params.id),
  }),
  defineRoute({
    operationId: 'updateExpense',
    method: 'patch',
    path: '/expenses/{id}',
    permission: 'expenses.manage',
    body: updateExpenseSchema,
    response: expenseSchema,
    handler: (context, { params, body }) => updateExpense(context, params.id, body),
  }),
  defineRoute({
    operationId: 'deleteExpense',
    method: 'delete',
    path: '/expenses/{id}',
    permission: 'expenses.manage',
    handler: (context, { params }) => deleteExpense(context, params.id),
  }),
  defineRoute({
    operationId: 'attachExpensePhoto',
    method: 'post',
    path: '/expenses/{id}/photo',
    permission: 'expenses.manage',
    upload: true,
    rateLimit: 'upload',
    response: expenseSchema,
    prepare: (context, { request }) => assertImageNotDamaged(context, getUploadedFile(request).content),
    handler: (context, { params, request }) =>
      attachExpensePhoto(context, params.id, getUploadedFile(request)),
  }),
  defineRoute({
    operationId: 'getExpensePhoto',
    method: 'get',
    path: '/expenses/{id}/photo',
    permission: 'expenses.manage',
    rateLimit: 'export',
    streamed: true,
    response: fileResponseSchema,
    handler: (context, { params }) => openExpensePhoto(context, params.id),
  }),
  defineRoute({
    operationId: 'deleteExpensePhoto',
    method: 'delete',
    path: '/expenses/{id}/photo',
    permission: 'expenses.manage',
    handler: (context, { params }) => deleteExpensePhoto(context, params.id),
  }),
];
