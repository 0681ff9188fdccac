import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createStyles, sizes } from '../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputBox } from './InputBox';

interface SearchFieldProps {
  value: string;
  onChange(value: string): void;
  placeholder: string;
  autoFocus?: boolean;
}

export function SearchField({ value, onChange, placeholder, autoFocus }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <InputBox
      role="searchbox"
      aria-label={placeholder}
      value={value}
      onChangeText={onChange}
      placeholder={placeholder}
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
