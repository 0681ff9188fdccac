import { z } from 'zod';
import { getFormChanges } from './formChanges';
import { allowBlank, requireEmail, requireText } from './validation';

const schema = z
  .object({ name: requireText(), email: allowBlank(requireEmail()), teacher: z.object({ id: z.string() }) })
  .transform(({ teacher, ...fields }) => ({ ...fields, teacherId: teacher.id }));
const initialValues = { name: 'Ana', email: 'ana@example.com', teacher: { id: '1' } };

test.each([
  ['an edited field', { name: 'Bia' }, { name: 'Bia' }],
  ['null for a cleared field', { email: '' }, { email: null }],
  ['a field that the schema derives', { teacher: { id: '2' } }, { teacherId: '2' }],
  ['undefined when the output is unchanged', { name: 'Ana ' }, undefined],
])('getFormChanges returns %s', (_label, edits, expectedChanges) => {
  expect(getFormChanges(schema, initialValues, { ...initialValues, ...edits })).toEqual(expectedChanges);
});

test('getFormChanges returns only the corrected field when its initial value is invalid', () => {
  const changes = getFormChanges(schema, { ...initialValues, email: 'ana@' }, initialValues);
  expect(changes).toEqual({ email: 'ana@example.com' });
});
