import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '@/common/components/content/Icon';
import { Text } from '@/common/components/content/Text';
import { Touchable } from '@/common/components/controls/Touchable';
import { sizes, spacing } from '@/common/theme';

interface AgreementCheckboxProps {
  fullName: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

export function AgreementCheckbox({ fullName, isChecked, onChange }: AgreementCheckboxProps): ReactElement {
  const { t } = useTranslation('documents');
  const label = fullName ? t('acceptance.agreement', { fullName }) : t('acceptance.unnamedAgreement');
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      style={styles.row}
      onPress={() => onChange(!isChecked)}
    >
      <Icon
        name={isChecked ? 'checkbox' : 'square-outline'}
        size="lg"
        color={isChecked ? 'primary' : 'outline'}
      />
      <Text variant="detail" shrinks>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: sizes.touchTarget },
});
