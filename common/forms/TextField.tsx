import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Text } from '../components/content/Text';
import { IconButton } from '../components/controls/IconButton';
import { InputBox, type InputBoxProps } from '../components/controls/InputBox';
import { useAutoFocus } from '../components/sheets/SheetContext';
import { useFormatter } from '../format/useFormatter';
import { useDisclosure } from '../hooks/useDisclosure';
import { sizes } from '../theme';
import { Field, type FieldProps } from './Field';
import { useFocusNext } from './FocusOrder';

/** The keyboard and autofill of each kind of text. */
const inputPropsByKind = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  code: { autoCapitalize: 'none', autoCorrect: false },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  phone: { inputMode: 'tel' },
  url: { inputMode: 'url', autoCapitalize: 'none', autoCorrect: false },
  integer: { inputMode: 'numeric', selectTextOnFocus: true },
  decimal: { inputMode: 'decimal', selectTextOnFocus: true },
  /** One line of text, which wraps instead of scrolling sideways. */
  sentence: { multiline: true, style: { minHeight: sizes.control } },
  paragraph: {
    multiline: true,
    submitBehavior: 'newline',
    enterKeyHint: 'enter',
    onSubmitEditing: undefined,
  },
} satisfies Record<string, InputBoxProps>;

export interface TextFieldProps<TValues extends FieldValues> extends FieldProps<TValues>, InputBoxProps {
  kind?: keyof typeof inputPropsByKind;
}

export function TextField<TValues extends FieldValues>(props: TextFieldProps<TValues>): ReactElement {
  const { control, name, label, hint, labelAction, grows, kind = 'text', ...inputProps } = props;
  const { field, fieldState } = useController({ control, name });
  const input = useRef<TextInput>(null);
  const focusNext = useFocusNext(input);
  const autoFocus = useAutoFocus(input, props.autoFocus);
  useImperativeHandle(field.ref, () => ({ focus: () => input.current?.focus() }));

  return (
    <Field
      label={label}
      hint={hint}
      labelAction={labelAction}
      grows={grows}
      errorReason={fieldState.error?.message}
    >
      <InputBox
        ref={input}
        aria-label={label}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        hasError={fieldState.invalid}
        autoComplete="off"
        enterKeyHint="next"
        submitBehavior="submit"
        blurOnSubmit={false}
        onSubmitEditing={focusNext}
        {...inputPropsByKind[kind]}
        {...inputProps}
        autoFocus={autoFocus}
      />
    </Field>
  );
}

/** Holds the typed text. Validate it with `requireAmount` and prefill it with `formatDecimalInput`. */
export function MoneyField<TValues extends FieldValues>({
  currency,
  ...props
}: TextFieldProps<TValues> & { currency?: string }): ReactElement {
  const symbol = useFormatter().getCurrencySymbol(currency);
  const leading = (
    <Text variant={props.isLarge ? 'headline' : 'body'} color="secondaryText">
      {symbol}
    </Text>
  );
  return <TextField kind="decimal" leading={leading} {...props} />;
}

export function PasswordField<TValues extends FieldValues>(props: TextFieldProps<TValues>): ReactElement {
  const { t } = useTranslation();
  const visibility = useDisclosure();
  const toggle = (
    <IconButton
      icon={visibility.isOpen ? 'eye-off-outline' : 'eye-outline'}
      size="md"
      color="secondaryText"
      label={t(visibility.isOpen ? 'hidePassword' : 'showPassword')}
      onPress={visibility.isOpen ? visibility.close : visibility.open}
    />
  );
  return <TextField kind="code" secureTextEntry={!visibility.isOpen} trailing={toggle} {...props} />;
}
