import type { Schemas } from '@/common/api/types';

/** Someone who gets a mark. */
export type Attendee = Schemas['RosterStudent'] | Schemas['RosterGuest'];

export type AttendeeReference = { studentId: string } | { guestId: string };

export function getAttendeeId(attendee: AttendeeReference): string {
  return 'guestId' in attendee ? attendee.guestId : attendee.studentId;
}

export function toAttendeeReference(attendee: Attendee): AttendeeReference {
  return 'guestId' in attendee ? { guestId: attendee.guestId } : { studentId: attendee.studentId };
}
