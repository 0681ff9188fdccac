import { createTestRoster } from '@/test/createTestRoster';
import { groupLessons } from './groupLessons';

const EMPTY_OUTBOX = { draftByLessonId: {}, batches: [] };
const DURING_LESSON = new Date('2024-01-08T21:30:00Z');
const AFTER_LESSON = new Date('2024-01-08T23:00:00Z');
const lesson = createTestRoster(['Ana']);

test('a lesson in progress is featured', () => {
  expect(groupLessons([lesson], EMPTY_OUTBOX, DURING_LESSON).featured).toBe(lesson);
});

test('an ended lesson with only a draft is overdue', () => {
  const outbox = { ...EMPTY_OUTBOX, draftByLessonId: { [lesson.id]: { marks: [] } } };
  expect(groupLessons([lesson], outbox, AFTER_LESSON).overdue).toEqual([lesson]);
});

test('an ended lesson with a queued batch is recent', () => {
  const outbox = { ...EMPTY_OUTBOX, batches: [{ lessonId: lesson.id, marks: [] }] };
  expect(groupLessons([lesson], outbox, AFTER_LESSON)).toMatchObject({ overdue: [], recent: [lesson] });
});

test.each([{ status: 'cancelled' }, { isClassClosed: true }, { students: [] }])(
  'a lesson with %o is not overdue',
  (overrides) => {
    expect(groupLessons([{ ...lesson, ...overrides }], EMPTY_OUTBOX, AFTER_LESSON).overdue).toEqual([]);
  },
);
