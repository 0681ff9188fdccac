import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ApiInput, Schemas } from '@/common/api/types';
import { Text } from '@/common/components/content/Text';
import { Button } from '@/common/components/controls/Button';
import { Chip } from '@/common/components/controls/Chip';
import { RowGroup } from '@/common/components/layout/Card';
import { Row } from '@/common/components/layout/Layout';
import { Section } from '@/common/components/layout/Section';
import { ListRow } from '@/common/components/lists/ListRow';
import { joinDetails } from '@/common/format/text';

export type Resolution = NonNullable<ApiInput<'post', '/classes/{id}/close'>['body']['resolutions']>[number];
type BlankScore = Schemas['BlankScore'];

const choices = ['zero', 'exempt'] as const;

export function isResolutionOf(resolution: Resolution, blank: BlankScore): boolean {
  return resolution.studentId === blank.studentId && resolution.assessmentId === blank.assessmentId;
}

function toResolution(
  { studentId, assessmentId }: BlankScore,
  resolution: Resolution['resolution'],
): Resolution {
  return { studentId, assessmentId, resolution };
}

interface BlankScoresProps {
  blanks: BlankScore[];
  resolutions: Resolution[];
  onChange(resolutions: Resolution[]): void;
}

export function BlankScores({ blanks, resolutions, onChange }: BlankScoresProps): ReactElement {
  const { t } = useTranslation('terms');

  function renderBlank(blank: BlankScore): ReactElement {
    const currentChoice = resolutions.find((resolution) => isResolutionOf(resolution, blank))?.resolution;
    const otherResolutions = resolutions.filter((resolution) => !isResolutionOf(resolution, blank));
    return (
      <ListRow
        key={`${blank.studentId} ${blank.assessmentId}`}
        title={blank.studentName}
        subtitle={blank.assessmentTitle}
        lineCount={2}
        action={
          <Row role="group" aria-label={joinDetails(blank.studentName, blank.assessmentTitle)} gap="sm">
            {choices.map((choice) => (
              <Chip
                key={choice}
                label={t(`closing.${choice}`)}
                isSelected={choice === currentChoice}
                onPress={() => onChange([...otherResolutions, toResolution(blank, choice)])}
              />
            ))}
          </Row>
        }
      />
    );
  }

  return (
    <Section title={t('closing.blankScores')}>
      <Text variant="secondary" color="secondaryText">
        {t('closing.blankScoresHint')}
      </Text>
      {blanks.length > 1 && (
        <Row gap="sm" wraps>
          {choices.map((choice) => (
            <Button
              key={choice}
              label={t(`closing.all.${choice}`)}
              variant="tonal"
              size="small"
              grows
              onPress={() => onChange(blanks.map((blank) => toResolution(blank, choice)))}
            />
          ))}
        </Row>
      )}
      <RowGroup>{blanks.map(renderBlank)}</RowGroup>
    </Section>
  );
}
