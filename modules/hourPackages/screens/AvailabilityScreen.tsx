import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { Button } from '@/common/components/controls/Button';
import { Card } from '@/common/components/layout/Card';
import { goBack } from '@/common/components/layout/ScreenHeader';
import { showToast } from '@/common/feedback/toastStore';
import { TimeField } from '@/common/forms/DateField';
import { EditScreenLoader } from '@/common/forms/EditScreenLoader';
import { FieldRow } from '@/common/forms/FieldRow';
import { FormScreen } from '@/common/forms/FormScreen';
import { useAppForm } from '@/common/forms/useAppForm';
import { WeekdayField } from '@/modules/classes';
import { availabilityFormSchema, groupWindows, type WindowGroup } from '../validation/availabilityForm';

const MAX_GROUP_COUNT = 14;
const emptyGroup: WindowGroup = { weekdays: [], start: '', end: '' };

interface AvailabilityFormProps {
  teacherId: string;
  windows: Schemas['AvailabilityWindow'][];
}

function AvailabilityForm({ teacherId, windows }: AvailabilityFormProps): ReactElement {
  const { t } = useTranslation(['hourPackages', 'classes', 'common']);
  const saveAvailability = useApiMutation('put', '/people/{id}/availability');
  const form = useAppForm({
    schema: availabilityFormSchema,
    defaultValues: { groups: windows.length > 0 ? groupWindows(windows) : [emptyGroup] },
    async onSubmit(body) {
      await saveAvailability.mutateAsync({ path: { id: teacherId }, body });
      showToast(t('common:saved'));
      goBack();
    },
  });
  const { control } = form;
  const { fields: groups, append, remove } = useFieldArray({ control, name: 'groups' });

  return (
    <FormScreen form={form} title={t('availability.title')} subtitle={t('title')} needsConnection>
      <Notice message={t(groups.length > 0 ? 'availability.effect' : 'availability.none')} />
      {groups.map((group, index) => (
        <Card key={group.id}>
          <WeekdayField control={control} name={`groups.${index}.weekdays`} />
          <FieldRow>
            <TimeField control={control} name={`groups.${index}.start`} label={t('availability.from')} />
            <TimeField control={control} name={`groups.${index}.end`} label={t('availability.to')} />
          </FieldRow>
          <Button
            label={t('classes:form.removeTime')}
            icon="trash-outline"
            variant="text"
            size="small"
            ignoresDoubleTap
            onPress={() => remove(index)}
          />
        </Card>
      ))}
      {groups.length < MAX_GROUP_COUNT && (
        <Button
          label={t('availability.add')}
          icon="add"
          variant="tonal"
          size="small"
          onPress={() => append(emptyGroup, { shouldFocus: false })}
        />
      )}
    </FormScreen>
  );
}

export function AvailabilityScreen(): ReactElement {
  const { t } = useTranslation('hourPackages');
  const { teacherId } = useLocalSearchParams<{ teacherId: string }>();
  const query = useApiQuery('/people/{id}/availability', { path: { id: teacherId } });
  return (
    <EditScreenLoader query={query} title={t('availability.title')}>
      {({ windows }) => <AvailabilityForm teacherId={teacherId} windows={windows} />}
    </EditScreenLoader>
  );
}
