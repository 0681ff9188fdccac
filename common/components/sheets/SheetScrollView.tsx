import { useEffect, useRef, type PropsWithChildren, type ReactElement } from 'react';
import { Keyboard, ScrollView, TextInput, View, type ViewStyle } from 'react-native';
import { spacing } from '../../theme';

/**
 * The body of a Sheet. The keyboard shrinks it, which on iOS can hide the focused input.
 * KeyboardAwareScrollView does not fit here: its padding would make the sheet taller.
 */
export function SheetScrollView({
  contentStyle,
  children,
}: PropsWithChildren<{ contentStyle: ViewStyle }>): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const viewportHeight = useRef(0);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!content.current) return;
      // The callback does not run for an input outside this sheet.
      TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_x, y, _width, height) =>
        scrollView.current?.scrollTo({ y: Math.max(0, y + height + spacing.lg - viewportHeight.current) }),
      );
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => (viewportHeight.current = nativeEvent.layout.height)}
    >
      <View ref={content} collapsable={false} style={contentStyle}>
        {children}
      </View>
    </ScrollView>
  );
}
