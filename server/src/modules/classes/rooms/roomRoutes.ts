import { defineRoute } from '../../../http/defineRoute.js';
import { createPageSchema } from '../../../http/pagination.js';
import {
  createRoomSchema,
  mergeRoomSchema,
  roomQuerySchema,
  roomSchema,
  updateRoomSchema,
} from './roomSchemas.js';
import { createRoom, listRooms, mergeRooms, updateRoom } from './roomService.js';

export const roomRoutes = [
  defineRoute({
    operationId: 'listRooms',
    method: 'get',
    path: '/rooms',
    permission: 'classes.manage',
    query: roomQuerySchema,
    response: createPageSchema(roomSchema),
    handler: (context, { query }) => listRooms(context, query),
  }),
  defineRoute({
    operationId: 'createRoom',
    method: 'post',
    path: '/rooms',
    permission: 'classes.manage',
    body: createRoomSchema,
    response: roomSchema,
    status: 201,
    handler: (context, { body }) => createRoom(context, body.name),
  }),
  defineRoute({
    operationId: 'updateRoom',
    method: 'patch',
    path: '/rooms/{id}',
    permission: 'classes.manage',
    body: updateRoomSchema,
    response: roomSchema,
    handler: (context, { params, body }) => updateRoom(context, params.id, body),
  }),
  defineRoute({
    operationId: 'mergeRooms',
    method: 'post',
    path: '/rooms/{id}/merge',
    permission: 'classes.manage',
    body: mergeRoomSchema,
    response: roomSchema,
    handler: (context, { params, body }) => mergeRooms(context, params.id, body.duplicateId),
  }),
];
