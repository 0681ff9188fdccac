import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { Badge } from '@/common/components/content/Badge';
import { IconTile } from '@/common/components/content/IconTile';
import { Notice } from '@/common/components/content/Notice';
import { Chip } from '@/common/components/controls/Chip';
import { RowGroup } from '@/common/components/layout/Card';
import { Row } from '@/common/components/layout/Layout';
import { ListRow } from '@/common/components/lists/ListRow';
import { QueryView } from '@/common/feedback/QueryView';
import { toSearchText } from '@/common/format/text';
import { useDisclosure } from '@/common/hooks/useDisclosure';
import { ClassPickerSheet, ClassRow } from '@/modules/classes';
import { getLearnerAge, type LearnerValues } from '../validation/familyForm';

interface ClassSuggestionsProps {
  learner: LearnerValues;
  onChangeLevel(level: string | null): void;
  onSelect(schoolClass: Schemas['ClassSummary']): void;
}

/** The classes with a free seat that fit the learner best, and the way to any other. */
export function ClassSuggestions({ learner, onChangeLevel, onSelect }: ClassSuggestionsProps): ReactElement {
  const { t } = useTranslation('familyEnrolments');
  const picker = useDisclosure();
  const { level, recordId } = learner;
  const suggestions = useApiQuery(
    '/classes/suggestions',
    { query: { level: level ?? undefined, age: getLearnerAge(learner), studentId: recordId ?? undefined } },
    { keepsPreviousData: true },
  );
  const isLearnerLevel = (other: string): boolean => toSearchText(other) === toSearchText(level ?? '');

  return (
    <QueryView query={suggestions} skeleton={[3]}>
      {({ items, levels }) => (
        <>
          {levels.length > 1 && (
            <Row gap="sm" wraps>
              {levels.map((name) => (
                <Chip
                  key={name}
                  label={name}
                  isSelected={isLearnerLevel(name)}
                  onPress={() => onChangeLevel(isLearnerLevel(name) ? null : name)}
                />
              ))}
            </Row>
          )}
          {items.length === 0 && <Notice tone="warning" message={t('classes.none')} />}
          {level && items.length > 0 && !levels.some(isLearnerLevel) ? (
            <Notice tone="warning" message={t('classes.noneAtLevel', { level })} />
          ) : null}
          <RowGroup>
            {items.map((schoolClass) => (
              <ClassRow
                key={schoolClass.id}
                schoolClass={schoolClass}
                trailing={
                  <Badge
                    label={t('classes.seats', { count: Math.max(schoolClass.freeSeatCount, 1) })}
                    tone={isLearnerLevel(schoolClass.level) ? 'success' : 'neutral'}
                  />
                }
                onPress={() => onSelect(schoolClass)}
              />
            ))}
            <ListRow
              title={t('classes.all')}
              leading={<IconTile icon="search-outline" />}
              onPress={picker.open}
            />
          </RowGroup>
          {picker.isOpen && (
            <ClassPickerSheet title={t('classes.all')} onSelect={onSelect} onClose={picker.close} />
          )}
        </>
      )}
    </QueryView>
  );
}
