import { defineRoute } from '../../../http/defineRoute.js';
import { deviceListSchema } from './schemas.js';
import { listDevices, signOutDevice, signOutOtherDevices } from './service.js';

export const deviceRoutes = [
  defineRoute({
    operationId: 'listDevices',
    method: 'get',
    path: '/auth/devices',
    permission: 'account.manage',
    response: deviceListSchema,
    handler: (context) => listDevices(context),
  }),
  defineRoute({
    operationId: 'signOutOtherDevices',
    method: 'delete',
    path: '/auth/devices/others',
    permission: 'account.manage',
    handler: (context) => signOutOtherDevices(context),
  }),
  defineRoute({
    operationId: 'signOutDevice',
    method: 'delete',
    path: '/auth/devices/{deviceId}',
    permission: 'account.manage',
    handler: (context, { params }) => signOutDevice(context, params.deviceId),
  }),
];
