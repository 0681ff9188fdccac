import { previewChange } from '../../database/previewChange.js';
import { defineRoute } from '../../http/defineRoute.js';
import { createPageSchema } from '../../http/pagination.js';
import { getPackage, getSaleDefaults, listPackages } from './readService.js';
import { sellPackage, updatePackage } from './saleService.js';
import {
  createPackageSchema,
  packageEffectSchema,
  packageQuerySchema,
  packageSchema,
  packageSummarySchema,
  saleDefaultsQuerySchema,
  saleDefaultsSchema,
  settlePackageSchema,
  updatePackageSchema,
} from './schemas.js';
import { settlePackage, undoSettlement, voidPackage } from './settlementService.js';

export const hourPackageRoutes = [
  defineRoute({
    operationId: 'listHourPackages',
    method: 'get',
    path: '/hour-packages',
    permission: 'lessons.read',
    query: packageQuerySchema,
    response: createPageSchema(packageSummarySchema),
    handler: (context, { query }) => listPackages(context, query),
  }),
  defineRoute({
    operationId: 'getHourPackageDefaults',
    method: 'get',
    path: '/students/{id}/hour-package-defaults',
    permission: 'enrolments.manage',
    query: saleDefaultsQuerySchema,
    response: saleDefaultsSchema,
    handler: (context, { params, query }) => getSaleDefaults(context, params.id, query.minutes),
  }),
  defineRoute({
    operationId: 'sellHourPackage',
    method: 'post',
    path: '/hour-packages',
    permission: 'enrolments.manage',
    body: createPackageSchema,
    response: packageSchema,
    status: 201,
    handler: (context, { body }) => sellPackage(context, body),
  }),
  defineRoute({
    operationId: 'getHourPackage',
    method: 'get',
    path: '/hour-packages/{id}',
    permission: 'lessons.read',
    response: packageSchema,
    handler: (context, { params }) => getPackage(context, params.id),
  }),
  defineRoute({
    operationId: 'updateHourPackage',
    method: 'patch',
    path: '/hour-packages/{id}',
    permission: 'enrolments.manage',
    body: updatePackageSchema,
    response: packageSchema,
    handler: (context, { params, body }) => updatePackage(context, params.id, body),
  }),
  defineRoute({
    operationId: 'previewHourPackageSettlement',
    method: 'post',
    path: '/hour-packages/{id}/settlement-preview',
    permission: 'debts.reduce',
    response: packageEffectSchema,
    transaction: false,
    handler: (context, { params }) =>
      previewChange(context, (transaction) => settlePackage(transaction, params.id)),
  }),
  defineRoute({
    operationId: 'settleHourPackage',
    method: 'post',
    path: '/hour-packages/{id}/settlement',
    permission: 'debts.reduce',
    body: settlePackageSchema,
    response: packageEffectSchema,
    handler: (context, { params, body }) => settlePackage(context, params.id, body.expectedAmount),
  }),
  defineRoute({
    operationId: 'undoHourPackageSettlement',
    method: 'post',
    path: '/hour-packages/{id}/undo-settlement',
    permission: 'debts.reduce',
    response: packageSchema,
    handler: (context, { params }) => undoSettlement(context, params.id),
  }),
  defineRoute({
    operationId: 'previewHourPackageVoid',
    method: 'post',
    path: '/hour-packages/{id}/void-preview',
    permission: 'enrolments.manage',
    response: packageEffectSchema,
    transaction: false,
    handler: (context, { params }) =>
      previewChange(context, (transaction) => voidPackage(transaction, params.id)),
  }),
  defineRoute({
    operationId: 'voidHourPackage',
    method: 'post',
    path: '/hour-packages/{id}/void',
    permission: 'enrolments.manage',
    response: packageEffectSchema,
    handler: (context, { params }) => voidPackage(context, params.id),
  }),
];
