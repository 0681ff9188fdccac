import { useQuery } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCacheScope } from '@/common/api/hooks/useApiQuery';
import { requestApi } from '@/common/api/requestApi';
import type { Schemas } from '@/common/api/types';
import type { Option } from '@/common/components/controls/SegmentedControl';
import { Row } from '@/common/components/layout/Layout';
import { DateField, TimeField } from '@/common/forms/DateField';
import type { FormChanges } from '@/common/forms/formChanges';
import { FormScreen } from '@/common/forms/FormScreen';
import { SelectField } from '@/common/forms/SelectField';
import { TextField } from '@/common/forms/TextField';
import { useAppForm } from '@/common/forms/useAppForm';
import { useFontScale } from '@/common/hooks/useFontScale';
import { usePermissions } from '@/common/session/usePermissions';
import { useSession } from '@/common/session/useSession';
import {
  createTaskFormValues,
  taskFormSchema,
  toTaskFormValues,
  type TaskInput,
} from '../validation/taskForm';

// The two fields stack on a screen that is too narrow for a whole date.
const DATE_FIELD_WIDTH = 170;
const TIME_FIELD_WIDTH = 125;

interface TaskFormProps {
  /** The task being edited. */
  task?: Schemas['Task'];
  actions?: ReactNode;
  /** Shown above the fields. */
  header?: ReactNode;
  onSubmit(input: TaskInput, changes: FormChanges<TaskInput>): Promise<void>;
}

/** The staff of the task's unit, which for a franchisor need not be the active unit. */
function useAssigneeOptions(task?: Schemas['Task']): Option<string | null>[] {
  const { t } = useTranslation('tasks');
  const { user, unit } = useSession();
  const unitId = task?.unitId ?? unit.id;
  const { data } = useQuery({
    queryKey: ['/tasks/assignees', { unitId }, useCacheScope()],
    queryFn: () => requestApi('get', '/tasks/assignees', {}, { unitId }),
  });
  const nameById = new Map([user, ...(data?.items ?? [])].map(({ id, displayName }) => [id, displayName]));
  if (task?.assigneeId && task.assigneeName) nameById.set(task.assigneeId, task.assigneeName);
  return [
    { value: null, label: t('unassigned') },
    ...[...nameById].map(([value, label]) => ({ value, label })),
  ];
}

export function TaskForm({ task, actions, header, onSubmit }: TaskFormProps): ReactElement {
  const { t } = useTranslation('tasks');
  const { user } = useSession();
  const { hasPermission } = usePermissions();
  const fontScale = useFontScale();
  const assigneeOptions = useAssigneeOptions(task);
  const defaultValues = task ? toTaskFormValues(task) : createTaskFormValues(user.id);
  const form = useAppForm({ schema: taskFormSchema, defaultValues, onSubmit });
  const { control } = form;

  return (
    <FormScreen
      form={form}
      title={t(task ? 'task' : 'newTitle')}
      subtitle={hasPermission('network.manage') ? task?.unitName : undefined}
      actions={actions}
    >
      {header}
      <TextField control={control} name="title" label={t('fields.title')} kind="sentence" autoFocus={!task} />
      <Row align="flex-start" wraps>
        <View style={{ flexGrow: 1, flexBasis: DATE_FIELD_WIDTH * fontScale }}>
          <DateField control={control} name="date" label={t('fields.date')} />
        </View>
        <View style={{ flexGrow: 1, flexBasis: TIME_FIELD_WIDTH * fontScale }}>
          <TimeField control={control} name="time" label={t('fields.time')} />
        </View>
      </Row>
      <SelectField
        control={control}
        name="assigneeId"
        label={t('fields.assignee')}
        options={assigneeOptions}
      />
      <TextField control={control} name="note" label={t('fields.note')} kind="paragraph" />
    </FormScreen>
  );
}
