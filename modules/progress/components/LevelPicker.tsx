import type { ReactElement } from 'react';
import type { Schemas } from '@/common/api/types';
import { Text } from '@/common/components/content/Text';
import { Touchable } from '@/common/components/controls/Touchable';
import { Row } from '@/common/components/layout/Layout';
import { createStyles, radii, sizes } from '@/common/theme';
import { cefrLevels } from '../levels';

type Level = Schemas['CefrLevel'] | null;

interface LevelPickerProps {
  label: string;
  value: Level;
  isReadOnly: boolean;
  onChange(level: Level): void;
}

/** Tapping the selected level clears it. */
export function LevelPicker({ label, value, isReadOnly, onChange }: LevelPickerProps): ReactElement {
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={label} gap="xs">
      {cefrLevels.map((level) => {
        const isSelected = level === value;
        return (
          <Touchable
            key={level}
            role="radio"
            aria-checked={isSelected}
            disabled={isReadOnly}
            onPress={() => onChange(isSelected ? null : level)}
            style={[styles.level, isSelected && styles.selectedLevel]}
          >
            <Text variant="label" color={isSelected ? 'onPrimary' : 'secondaryText'}>
              {level}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  level: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    borderRadius: radii.tile,
    backgroundColor: colors.tint,
  },
  selectedLevel: { backgroundColor: colors.primary },
}));
