import { subDays } from 'date-fns';
import type { RequestContext } from '../../../context.js';
import { NotFoundError } from '../../../errors/httpErrors.js';
import { lockActorLogin, publishEndedSessions } from '../loginService.js';
import { deleteDeviceSessions, deleteLoginSessions } from '../sessionQueries.js';
import { SESSION_IDLE_LIFETIME_DAYS } from '../sessionService.js';
import { findDevices } from './queries.js';
import type { DeviceList } from './schemas.js';

export async function listDevices(context: RequestContext): Promise<DeviceList> {
  const devices = await findDevices(context);
  return {
    items: devices.map((device) => ({
      ...device,
      lastActiveAt: subDays(device.latestExpiry, SESSION_IDLE_LIFETIME_DAYS),
    })),
  };
}

export async function signOutDevice(context: RequestContext, deviceId: string): Promise<void> {
  await lockActorLogin(context, context.actor);
  const devices = await findDevices(context);
  if (!devices.some(({ id }) => id === deviceId)) throw new NotFoundError('device', deviceId);
  await publishEndedSessions(context, await deleteDeviceSessions(context, deviceId));
}

export async function signOutOtherDevices(context: RequestContext): Promise<void> {
  const { actor } = context;
  await lockActorLogin(context, actor);
  await publishEndedSessions(context, await deleteLoginSessions(context, actor.loginId, actor.sessionId));
}
