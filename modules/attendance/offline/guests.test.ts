import { createTestRoster } from '@/test/createTestRoster';
import { applyOutbox } from './applyOutbox';
import { findRefusedPart, toRequestBody } from './batchRequest';

const updatedAt = '2024-01-08T21:05:00.000Z';
const studentMark = { studentId: 'Ana', fullName: 'Ana', mark: 'late', updatedAt };
const guestMark = { guestId: 'guest-1', fullName: 'Yuki', mark: 'absent', updatedAt };
const guest = { guestId: 'guest-1', fullName: 'Yuki', mark: null, updatedAt: null, suggestedLevel: 'A2' };

function applyBatch(batch) {
  const roster = createTestRoster(['Ana'], { guests: [guest] });
  return applyOutbox(roster, { draftByLessonId: {}, batches: [{ lessonId: roster.id, ...batch }] });
}

test("toRequestBody separates guests' marks from students'", () => {
  expect(toRequestBody({ marks: [studentMark, guestMark] })).toEqual({
    marks: [{ studentId: 'Ana', mark: 'late', updatedAt }],
    guestMarks: [{ guestId: 'guest-1', mark: 'absent', updatedAt }],
  });
});

test('toRequestBody omits marks when only a guest was marked', () => {
  expect(toRequestBody({ marks: [guestMark] }).marks).toBeUndefined();
});

test("applyOutbox shows a guest's waiting mark", () => {
  expect(applyBatch({ marks: [guestMark] }).guests[0].mark).toBe('absent');
});

test('applyOutbox shows a waiting withdrawal of a suggested level', () => {
  const roster = applyBatch({ suggestedLevels: [{ guestId: 'guest-1', level: null }] });
  expect(roster.guests[0].suggestedLevel).toBeNull();
});

test("findRefusedPart keeps only a removed guest's mark", () => {
  const response = createTestRoster(['Ana'], { refusedGuestIds: ['guest-1'] });
  expect(findRefusedPart({ marks: [studentMark, guestMark] }, response)).toEqual({
    marks: [guestMark],
    refusal: 'guest_removed',
  });
});
