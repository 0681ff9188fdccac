import type { UnitContext } from '../../context.js';
import type { Enrolment } from '../../modules/enrolments/index.js';
import { createNotifications, withdrawNotifications } from '../../modules/notifications/index.js';

function getEventKey(target: Enrolment): string {
  return `class_transferred:${target.id}`;
}

export function notifyTransfer(context: UnitContext, source: Enrolment, target: Enrolment): Promise<void> {
  return createNotifications(context, [
    {
      kind: 'class_transferred',
      eventKey: getEventKey(target),
      audience: { studentIds: [target.studentId] },
      parameters: {
        previousClassName: source.className,
        className: target.className,
        date: target.startDate,
      },
      record: { type: 'class', id: target.classId },
    },
  ]);
}

export async function withdrawTransferNotification(context: UnitContext, target: Enrolment): Promise<void> {
  await withdrawNotifications(context, [getEventKey(target)]);
}
