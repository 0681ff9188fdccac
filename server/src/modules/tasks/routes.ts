import { defineRoute } from '../../http/defineRoute.js';
import { createPageSchema } from '../../http/pagination.js';
import { findAssignees } from './queries.js';
import {
  createTaskSchema,
  taskAssigneeSchema,
  taskQuerySchema,
  taskSchema,
  updateTaskSchema,
} from './schemas.js';
import { createTask, deleteTask, getTask, listTasks, updateTask } from './service.js';

export const taskRoutes = [
  defineRoute({
    operationId: 'listTasks',
    method: 'get',
    path: '/tasks',
    permission: 'tasks.manage',
    query: taskQuerySchema,
    response: createPageSchema(taskSchema),
    handler: (context, { query }) => listTasks(context, query),
  }),
  defineRoute({
    operationId: 'listTaskAssignees',
    method: 'get',
    path: '/tasks/assignees',
    permission: 'tasks.manage',
    response: createPageSchema(taskAssigneeSchema),
    handler: async (context) => ({ items: await findAssignees(context), nextCursor: null }),
  }),
  defineRoute({
    operationId: 'createTask',
    method: 'post',
    path: '/tasks',
    permission: 'tasks.manage',
    body: createTaskSchema,
    response: taskSchema,
    status: 201,
    handler: (context, { body }) => createTask(context, body),
  }),
  defineRoute({
    operationId: 'getTask',
    method: 'get',
    path: '/tasks/{id}',
    permission: 'tasks.manage',
    response: taskSchema,
    handler: (context, { params }) => getTask(context, params.id),
  }),
  defineRoute({
    operationId: 'updateTask',
    method: 'patch',
    path: '/tasks/{id}',
    permission: 'tasks.manage',
    body: updateTaskSchema,
    response: taskSchema,
    handler: (context, { params, body }) => updateTask(context, params.id, body),
  }),
  defineRoute({
    operationId: 'deleteTask',
    method: 'delete',
    path: '/tasks/{id}',
    permission: 'tasks.manage',
    handler: (context, { params }) => deleteTask(context, params.id),
  }),
];
