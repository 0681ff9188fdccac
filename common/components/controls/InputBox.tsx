import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import {
  createStyles,
  MAX_FONT_SCALE,
  radii,
  sizes,
  spacing,
  typography,
  useColors,
  useIsDarkTheme,
} from '../../theme';

export interface InputBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasError?: boolean;
  /** For the main amount of a form. */
  isLarge?: boolean;
  boxStyle?: StyleProp<ViewStyle>;
}

export function InputBox({
  leading,
  trailing,
  hasError,
  isLarge,
  boxStyle,
  style,
  ...props
}: InputBoxProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const boxStyles = useInputBoxStyles();
  const colors = useColors();
  const isDarkTheme = useIsDarkTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        boxStyles.box,
        Boolean(trailing) && styles.withTrailing,
        boxStyle,
        isFocused && boxStyles.focused,
        hasError && boxStyles.invalid,
        props.readOnly && styles.readOnly,
      ]}
    >
      {leading}
      <TextInput
        placeholderTextColor={colors.secondaryText}
        keyboardAppearance={isDarkTheme ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        // An iOS number pad has no return key. The button that replaces it is in English by default.
        inputAccessoryViewButtonLabel={t(props.enterKeyHint === 'next' ? 'next' : 'done')}
        {...props}
        onFocus={(event) => {
          setIsFocused(true);
          props.onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          props.onBlur?.(event);
        }}
        style={[styles.input, isLarge && styles.large, props.multiline && styles.multiline, style]}
      />
      {trailing}
    </View>
  );
}

/** The outline that text inputs and pickers share. */
export const useInputBoxStyles = createStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary, boxShadow: `inset 0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.error, boxShadow: `inset 0 0 0 1px ${colors.error}` },
}));

const useStyles = createStyles((colors) => ({
  withTrailing: { paddingRight: spacing.xs },
  readOnly: { borderColor: colors.divider, backgroundColor: colors.tint },
  // A line height would offset the text of a single-line input on iOS.
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  large: {
    minHeight: 56,
    fontFamily: typography.headline.fontFamily,
    fontSize: typography.headline.fontSize,
  },
  multiline: { minHeight: 96, paddingVertical: spacing.md, textAlignVertical: 'top' },
}));
