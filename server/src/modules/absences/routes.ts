import { defineRoute } from '../../http/defineRoute.js';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { guestLessonSchema } from '../guests/index.js';
import { listAbsences } from './makeUps/absenceService.js';
import { cancelMakeUp, listMakeUpLessons } from './makeUps/bookingService.js';
import { listEquivalentClasses, setEquivalence } from './makeUps/equivalenceService.js';
import {
  absenceQuerySchema,
  absenceSchema,
  equivalentClassSchema,
  makeUpLessonQuerySchema,
  reportableLessonQuerySchema,
  reportableLessonSchema,
} from './schemas.js';
import { listReportableLessons } from './service.js';

export const absenceRoutes = [
  defineRoute({
    operationId: 'listReportableLessons',
    method: 'get',
    path: '/reportable-lessons',
    permission: 'absences.report',
    query: reportableLessonQuerySchema,
    response: createPageSchema(reportableLessonSchema),
    handler: (context, { query }) => listReportableLessons(context, query),
  }),
  defineRoute({
    operationId: 'listAbsences',
    method: 'get',
    path: '/absences',
    permission: 'absences.report',
    query: absenceQuerySchema,
    response: createPageSchema(absenceSchema),
    handler: (context, { query }) => listAbsences(context, query),
  }),
  defineRoute({
    operationId: 'listMakeUpLessons',
    method: 'get',
    path: '/students/{id}/make-up-lessons',
    permission: 'absences.report',
    query: makeUpLessonQuerySchema,
    response: createPageSchema(guestLessonSchema),
    handler: (context, { params, query }) => listMakeUpLessons(context, params.id, query),
  }),
  defineRoute({
    operationId: 'cancelMakeUp',
    method: 'delete',
    path: '/make-ups/{id}',
    permission: 'absences.report',
    handler: (context, { params }) => cancelMakeUp(context, params.id),
  }),
  defineRoute({
    operationId: 'listEquivalentClasses',
    method: 'get',
    path: '/classes/{id}/equivalents',
    permission: 'makeUps.grant',
    query: pageQuerySchema,
    response: createPageSchema(equivalentClassSchema),
    handler: (context, { params, query }) => listEquivalentClasses(context, params.id, query),
  }),
  defineRoute({
    operationId: 'addEquivalentClass',
    method: 'put',
    path: '/classes/{id}/equivalents/{otherClassId}',
    permission: 'makeUps.grant',
    handler: (context, { params }) => setEquivalence(context, params, true),
  }),
  defineRoute({
    operationId: 'removeEquivalentClass',
    method: 'delete',
    path: '/classes/{id}/equivalents/{otherClassId}',
    permission: 'makeUps.grant',
    handler: (context, { params }) => setEquivalence(context, params, false),
  }),
];
