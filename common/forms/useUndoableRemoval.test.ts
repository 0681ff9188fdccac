import { act, renderHook } from '@testing-library/react-native';
import { useFieldArray, useForm, useWatch } from 'react-hook-form';
import { useToastStore } from '../feedback/toastStore';
import { useUndoableRemoval } from './useUndoableRemoval';

function useLinesForm() {
  const form = useForm({ defaultValues: { lines: [{ qty: '1' }, { qty: '2' }] } });
  const field = { control: form.control, name: 'lines' } as const;
  return { form, removeRow: useUndoableRemoval({ ...useFieldArray(field), rows: useWatch(field) }) };
}

test('Undo restores a removed row at its index, with its typed values', async () => {
  const { result } = renderHook(useLinesForm);
  act(() => result.current.form.setValue('lines.0.qty', '7'));
  act(() => result.current.removeRow(0));
  await act(async () => useToastStore.getState().toast?.action?.onPress());
  expect(result.current.form.getValues('lines')).toEqual([{ qty: '7' }, { qty: '2' }]);
});

test('closing the form hides the Undo toast', () => {
  const { result, unmount } = renderHook(useLinesForm);
  act(() => result.current.removeRow(0));
  unmount();
  expect(useToastStore.getState().toast).toBeNull();
});
