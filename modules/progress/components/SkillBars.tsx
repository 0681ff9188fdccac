import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '@/common/api/types';
import { Icon } from '@/common/components/content/Icon';
import { Text } from '@/common/components/content/Text';
import { Card } from '@/common/components/layout/Card';
import { Column, Row } from '@/common/components/layout/Layout';
import { createStyles } from '@/common/theme';
import { cefrLevels, listSegmentStates } from '../levels';

const BAR_HEIGHT = 8;

function hasGain(progress: Schemas['SkillProgress']): boolean {
  return listSegmentStates(progress).includes('gained');
}

function SkillBar({ progress }: { progress: Schemas['SkillProgress'] }): ReactElement {
  const { t } = useTranslation('progress');
  const styles = useStyles();
  const { skill, level, previousLevel, description } = progress;
  return (
    <Column gap="xs" accessible>
      <Row gap="sm">
        <Column grows>
          <Text variant="row">{t(`skills.${skill}`)}</Text>
        </Column>
        {hasGain(progress) && (
          <Text variant="caption" color="success">
            {t('upFrom', { level: previousLevel })}
          </Text>
        )}
        <Text variant="row">{level ?? '–'}</Text>
      </Row>
      <Row gap="xs">
        {listSegmentStates(progress).map((state, index) => (
          <View key={cefrLevels[index]} style={[styles.segment, styles[state]]} />
        ))}
      </Row>
      <Text variant="secondary" color="secondaryText">
        {description ?? t('notAssessed')}
      </Text>
    </Column>
  );
}

export function SkillBars({ term }: { term: Schemas['ProgressTerm'] }): ReactElement {
  const { t } = useTranslation('progress');
  return (
    <Card>
      <Column gap="lg">
        {term.skills.map((progress) => (
          <SkillBar key={progress.skill} progress={progress} />
        ))}
      </Column>
      {term.skills.some(hasGain) && (
        <Row gap="xs">
          <Icon name="ellipse" size="sm" color="success" />
          <Text variant="secondary" color="secondaryText" shrinks>
            {t('gained')}
          </Text>
        </Row>
      )}
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  segment: { flex: 1, height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2 },
  reached: { backgroundColor: colors.primary },
  gained: { backgroundColor: colors.success },
  ahead: { backgroundColor: colors.tint },
}));
