import { suggestCourseNames, suggestNextTerm } from './nextTerm';

const term = { name: 'English B1', level: 'B1', startDate: '2027-02-01', endDate: '2027-02-28' };

test('raises a CEFR level in the level and the name', () => {
  expect(suggestNextTerm(term, '2027-02-20')).toMatchObject({ name: 'English B2', level: 'B2' });
});

test.each(['C2', 'Starter'])('keeps level %s, which has no successor', (level) => {
  expect(suggestNextTerm({ ...term, level }, '2027-02-20').level).toBe(level);
});

test('starts the day after a running term and has the same length', () => {
  expect(suggestNextTerm(term, '2027-02-20')).toMatchObject({
    startDate: '2027-03-01',
    endDate: '2027-03-28',
  });
});

test('starts tomorrow when the term has ended', () => {
  expect(suggestNextTerm(term, '2027-04-10').startDate).toBe('2027-04-11');
});

test.each([
  ['English B1 Tuesday', 'English B2 Tuesday'],
  ['Early birds', 'English B2'],
])('suggestCourseNames renames "%s" to "%s" for the next course', (name, expectedName) => {
  const schoolClass = { name, course: { id: 'b1', name: 'English B1' } };
  const nextCourse = { id: 'b2', name: 'English B2', level: 'B2' };
  expect(suggestCourseNames(schoolClass, nextCourse)).toEqual({ name: expectedName, level: 'B2' });
});
