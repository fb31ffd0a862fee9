import type { ReactElement, Ref } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { MAX_FONT_SCALE, TYPOGRAPHY } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

export type AppTextInputProps = TextInputProps & {
  ref?: Ref<TextInput>;
};

/** Fills a row whose parent draws the border, and shows the focus with it. */
export function AppTextInput({ style, ...inputProps }: AppTextInputProps): ReactElement {
  const { text, accent, accentBorder } = useColors();
  return (
    <TextInput
      autoCapitalize="none"
      autoCorrect={false}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      // iOS tints the selection with this colour. Android paints it opaque behind the text.
      selectionColor={Platform.OS === 'android' ? accentBorder : accent}
      cursorColor={accent}
      selectionHandleColor={accent}
      style={[TYPOGRAPHY.input, styles.input, { color: text }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
