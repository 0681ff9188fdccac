import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/common/components/content/Icon';
import { Touchable } from '@/common/components/controls/Touchable';
import { createStyles, radii, sizes, useColors } from '@/common/theme';
import { markAppearances, marks, type Mark } from '../marks';

interface MarkTogglesProps {
  fullName: string;
  value: Mark | null;
  isReadOnly: boolean;
  /** Pressing the selected mark gives null. */
  onChange(mark: Mark | null): void;
}

export function MarkToggles({ fullName, value, isReadOnly, onChange }: MarkTogglesProps): ReactElement {
  const { t } = useTranslation('attendance');
  const styles = useStyles();
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label={fullName} style={styles.toggles}>
      {marks.map((mark) => {
        const isSelected = mark === value;
        const { icon, tone } = markAppearances[mark];
        return (
          <Touchable
            key={mark}
            role="radio"
            aria-label={`${fullName}: ${t(`marks.${mark}`)}`}
            aria-checked={isSelected}
            disabled={isReadOnly}
            onPress={() => onChange(isSelected ? null : mark)}
            style={[styles.toggle, isSelected && { backgroundColor: colors[tone], opacity: 1 }]}
          >
            <Icon name={icon} color={isSelected ? 'card' : 'secondaryText'} />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  toggles: { flexDirection: 'row', borderRadius: radii.control, backgroundColor: colors.tint },
  toggle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
}));
