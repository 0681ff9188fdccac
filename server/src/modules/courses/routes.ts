import { defineRoute, KILOBYTE } from '../../http/defineRoute.js';
import { createPageSchema } from '../../http/pagination.js';
import { planCourseClass } from './classService.js';
import { changeNetworkPrice, getNetworkPrices, previewNetworkPrice } from './networkPriceService.js';
import { changeCoursePrice, planPriceChange } from './priceService.js';
import {
  classPlanInputSchema,
  classPlanSchema,
  courseQuerySchema,
  courseSchema,
  courseSummarySchema,
  createCourseSchema,
  networkPriceChangeSchema,
  networkPricePreviewInputSchema,
  networkPricePreviewSchema,
  networkPricesSchema,
  priceChangePreviewSchema,
  priceChangeSchema,
  updateCourseSchema,
} from './schemas.js';
import { createCourse, getCourse, listCourses, updateCourse } from './service.js';

const MAX_COURSE_BYTES = 256 * KILOBYTE;

export const courseRoutes = [
  defineRoute({
    operationId: 'listCourses',
    method: 'get',
    path: '/courses',
    permission: 'classes.manage',
    query: courseQuerySchema,
    response: createPageSchema(courseSummarySchema),
    handler: (context, { query }) => listCourses(context, query),
  }),
  defineRoute({
    operationId: 'createCourse',
    method: 'post',
    path: '/courses',
    permission: 'courses.manage',
    body: createCourseSchema,
    maxBodyBytes: MAX_COURSE_BYTES,
    response: courseSchema,
    status: 201,
    handler: (context, { body }) => createCourse(context, body),
  }),
  defineRoute({
    operationId: 'getCourse',
    method: 'get',
    path: '/courses/{id}',
    permission: 'classes.manage',
    response: courseSchema,
    handler: (context, { params }) => getCourse(context, params.id),
  }),
  defineRoute({
    operationId: 'updateCourse',
    method: 'patch',
    path: '/courses/{id}',
    permission: 'courses.manage',
    body: updateCourseSchema,
    maxBodyBytes: MAX_COURSE_BYTES,
    response: courseSchema,
    handler: (context, { params, body }) => updateCourse(context, params.id, body),
  }),
  defineRoute({
    operationId: 'previewCoursePrice',
    method: 'post',
    path: '/courses/{id}/price-preview',
    permission: 'courses.manage',
    body: priceChangeSchema,
    response: priceChangePreviewSchema,
    transaction: false,
    handler: (context, { params, body }) => planPriceChange(context, params.id, body),
  }),
  defineRoute({
    operationId: 'changeCoursePrice',
    method: 'post',
    path: '/courses/{id}/prices',
    permission: 'courses.manage',
    body: priceChangeSchema,
    response: courseSchema,
    handler: (context, { params, body }) => changeCoursePrice(context, params.id, body),
  }),
  defineRoute({
    operationId: 'getNetworkCoursePrices',
    method: 'get',
    path: '/courses/{id}/network-prices',
    permission: 'courses.publish',
    response: networkPricesSchema,
    handler: (context, { params }) => getNetworkPrices(context, params.id),
  }),
  defineRoute({
    operationId: 'previewNetworkCoursePrice',
    method: 'post',
    path: '/courses/{id}/network-price-preview',
    permission: 'courses.publish',
    body: networkPricePreviewInputSchema,
    response: networkPricePreviewSchema,
    transaction: false,
    handler: (context, { params, body }) => previewNetworkPrice(context, params.id, body),
  }),
  defineRoute({
    operationId: 'changeNetworkCoursePrice',
    method: 'post',
    path: '/courses/{id}/network-prices',
    permission: 'courses.publish',
    body: networkPriceChangeSchema,
    response: networkPricesSchema,
    transaction: false,
    handler: (context, { params, body }) => changeNetworkPrice(context, params.id, body),
  }),
  defineRoute({
    operationId: 'planCourseClass',
    method: 'post',
    path: '/courses/{id}/class-plan',
    permission: 'classes.manage',
    body: classPlanInputSchema,
    response: classPlanSchema,
    transaction: false,
    handler: async (context, { params, body }) =>
      planCourseClass(context, await getCourse(context, params.id), body),
  }),
];
