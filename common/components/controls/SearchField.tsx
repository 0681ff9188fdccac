import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useFontScale } from '../../hooks/useFontScale';
import { createStyles, sizes } from '../../theme';
import { Icon } from '../content/Icon';
import { IconButton } from './IconButton';
import { InputBox } from './InputBox';

// The page margins, the field's padding and its icon.
const HORIZONTAL_INSETS = 98;
const AVERAGE_CHARACTER_WIDTH = 8.5;

interface SearchFieldProps {
  value: string;
  onChange(value: string): void;
  /** Also the accessibility label. One that does not fit the field is displayed as "Search". */
  placeholder: string;
  autoFocus?: boolean;
}

export function SearchField({ value, onChange, placeholder, autoFocus }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const inputWidth = useWindowDimensions().width - HORIZONTAL_INSETS;
  const placeholderWidth = placeholder.length * AVERAGE_CHARACTER_WIDTH * useFontScale();
  return (
    <InputBox
      role="searchbox"
      aria-label={placeholder}
      value={value}
      onChangeText={onChange}
      placeholder={placeholderWidth > inputWidth ? t('search') : placeholder}
      autoFocus={autoFocus}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      maxLength={100}
      leading={<Icon name="search-outline" />}
      trailing={
        value ? (
          <IconButton
            icon="close-circle"
            size="md"
            color="secondaryText"
            label={t('clear')}
            onPress={() => onChange('')}
          />
        ) : null
      }
      boxStyle={useStyles().box}
    />
  );
}

const useStyles = createStyles((colors) => ({
  box: { minHeight: sizes.touchTarget + 2, borderColor: colors.divider },
}));
