import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { MAX_SEARCH_LENGTH } from '@/constants/limits';
import { MAX_FONT_SCALE, RADII, SIZES, SPACING, TEXT_INPUT_STYLE } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import { Icon } from './icon';

type SearchFieldProps = Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> & {
  'aria-label': string;
  ref?: Ref<TextInput>;
  /** Controls inside the field, after the text. */
  children?: ReactNode;
};

export function SearchField({ children, ...inputProps }: SearchFieldProps): ReactElement {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const borderColor = isFocused ? colors.neutralFill : colors.surface;
  return (
    <View style={[styles.field, { backgroundColor: colors.surface, borderColor }]}>
      <Icon name="search" size={17} color="textSecondary" />
      <TextInput
        role="searchbox"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxLength={MAX_SEARCH_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.accent}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[TEXT_INPUT_STYLE, { color: colors.text }]}
        {...inputProps}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.touchTarget,
    paddingLeft: SPACING.md,
    borderRadius: RADII.input,
    borderWidth: SIZES.border,
  },
});
