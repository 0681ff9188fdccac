import { defineRoute } from '../../../http/defineRoute.js';
import { createPageSchema } from '../../../http/pagination.js';
import { orderSchema } from '../schemas.js';
import {
  catalogueCurrenciesSchema,
  catalogueItemSchema,
  catalogueQuerySchema,
  classBookSchema,
  createCatalogueItemSchema,
  patchClassBooksSchema,
  setClassBooksSchema,
  updateCatalogueItemSchema,
} from './catalogueSchemas.js';
import {
  createCatalogueItem,
  getCatalogueItem,
  listCatalogueCurrencies,
  listCatalogueItems,
  updateCatalogueItem,
} from './catalogueService.js';
import { createSuggestedOrder, listClassBooks, patchClassBooks, setClassBooks } from './classBookService.js';

export const catalogueRoutes = [
  defineRoute({
    operationId: 'listCatalogueItems',
    method: 'get',
    path: '/catalogue-items',
    permission: 'books.manage',
    query: catalogueQuerySchema,
    response: createPageSchema(catalogueItemSchema),
    handler: (context, { query }) => listCatalogueItems(context, query),
  }),
  defineRoute({
    operationId: 'listCatalogueCurrencies',
    method: 'get',
    path: '/catalogue-items/currencies',
    permission: 'catalogue.manage',
    response: catalogueCurrenciesSchema,
    handler: (context) => listCatalogueCurrencies(context),
  }),
  defineRoute({
    operationId: 'createCatalogueItem',
    method: 'post',
    path: '/catalogue-items',
    permission: 'catalogue.manage',
    body: createCatalogueItemSchema,
    response: catalogueItemSchema,
    status: 201,
    handler: (context, { body }) => createCatalogueItem(context, body),
  }),
  defineRoute({
    operationId: 'getCatalogueItem',
    method: 'get',
    path: '/catalogue-items/{id}',
    permission: 'catalogue.manage',
    response: catalogueItemSchema,
    handler: (context, { params }) => getCatalogueItem(context, params.id),
  }),
  defineRoute({
    operationId: 'updateCatalogueItem',
    method: 'patch',
    path: '/catalogue-items/{id}',
    permission: 'catalogue.manage',
    body: updateCatalogueItemSchema,
    response: catalogueItemSchema,
    handler: (context, { params, body }) => updateCatalogueItem(context, params.id, body),
  }),
  defineRoute({
    operationId: 'listClassBooks',
    method: 'get',
    path: '/classes/{id}/books',
    permission: 'books.manage',
    response: createPageSchema(classBookSchema),
    handler: (context, { params }) => listClassBooks(context, params.id),
  }),
  defineRoute({
    operationId: 'setClassBooks',
    method: 'put',
    path: '/classes/{id}/books',
    permission: 'books.manage',
    body: setClassBooksSchema,
    response: createPageSchema(classBookSchema),
    handler: (context, { params, body }) => setClassBooks(context, params.id, body.catalogueItemIds),
  }),
  defineRoute({
    operationId: 'patchClassBooks',
    method: 'patch',
    path: '/classes/{id}/books',
    permission: 'books.manage',
    body: patchClassBooksSchema,
    response: createPageSchema(classBookSchema),
    handler: (context, { params, body }) => patchClassBooks(context, params.id, body),
  }),
  defineRoute({
    operationId: 'createSuggestedOrder',
    method: 'post',
    path: '/classes/{id}/suggested-order',
    permission: 'orders.manage',
    response: orderSchema,
    status: 201,
    handler: (context, { params }) => createSuggestedOrder(context, params.id),
  }),
];
