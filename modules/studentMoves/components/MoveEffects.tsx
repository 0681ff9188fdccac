import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/common/components/content/IconTile';
import { Text } from '@/common/components/content/Text';
import { Card } from '@/common/components/layout/Card';
import { Column, Row } from '@/common/components/layout/Layout';
import { Section } from '@/common/components/layout/Section';

const effects = [
  { name: 'carried', icon: 'school-outline', tone: 'success' },
  { name: 'ended', icon: 'calendar-outline', tone: 'warning' },
  { name: 'kept', icon: 'wallet-outline', tone: 'neutral' },
] as const;

/** What accepting a move does, in words that fit both units. */
export function MoveEffects(): ReactElement {
  const { t } = useTranslation('studentMoves');
  return (
    <Section title={t('effects.title')}>
      <Card>
        {effects.map(({ name, icon, tone }) => (
          <Row key={name} align="flex-start" accessible>
            <IconTile icon={icon} tone={tone} />
            <Column gap="xxs" grows>
              <Text variant="row">{t(`effects.${name}.title`)}</Text>
              <Text variant="secondary" color="secondaryText">
                {t(`effects.${name}.text`)}
              </Text>
            </Column>
          </Row>
        ))}
      </Card>
    </Section>
  );
}
