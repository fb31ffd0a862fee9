import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_SEARCH_LENGTH } from '@/constants/limits';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import { AppTextInput, type AppTextInputProps } from './app-text-input';
import { Icon } from './icon';

type SearchFieldProps = Omit<AppTextInputProps, 'style' | 'onFocus' | 'onBlur'> & {
  'aria-label': string;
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
      <AppTextInput
        role="searchbox"
        returnKeyType="search"
        maxLength={MAX_SEARCH_LENGTH}
        placeholderTextColor={colors.textSecondary}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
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
