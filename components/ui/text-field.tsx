import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SIZES, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import { AppText } from './app-text';
import { AppTextInput, type AppTextInputProps } from './app-text-input';
import { ScrollTarget } from './form-scroll-view';
import { Icon, type IconName } from './icon';
import { IconButton } from './icon-button';

export type TextFieldProps = Omit<AppTextInputProps, 'style' | 'onFocus' | 'onBlur'> & {
  label: string;
  /** True where a heading already names the field. Screen readers still get `label`. */
  isLabelHidden?: boolean;
  icon?: IconName;
  error?: string;
  hint?: string;
  /** Masks the text, and labels the button that reveals and masks it. */
  maskLabels?: { show: string; hide: string };
};

/** Addresses, tokens and headers are literal text that the system must not correct or fill in. */
const LITERAL_INPUT_PROPS: AppTextInputProps = {
  autoComplete: 'off',
  importantForAutofill: 'no',
  smartInsertDelete: false,
  spellCheck: false,
};

export function TextField({
  label,
  isLabelHidden = false,
  icon,
  error,
  hint,
  maskLabels,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const validBorderColor = isFocused ? colors.accent : colors.border;
  const borderColor = error === undefined ? validBorderColor : colors.danger;

  return (
    <ScrollTarget isActive={isFocused}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="sectionLabel" color="textSecondary" style={styles.label}>
          {label}
        </AppText>
      )}
      <View style={[styles.box, { backgroundColor: colors.card, borderColor }]}>
        {icon && <Icon name={icon} size={18} color="textSecondary" />}
        <AppTextInput
          {...LITERAL_INPUT_PROPS}
          aria-label={label}
          accessibilityHint={error ?? hint}
          secureTextEntry={maskLabels !== undefined && !isRevealed}
          // iOS takes any other masked field for a password, and offers to save or generate one.
          textContentType={maskLabels ? 'oneTimeCode' : 'none'}
          placeholderTextColor={colors.textTertiary}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
          {...inputProps}
        />
        {maskLabels && (
          <IconButton
            variant="plain"
            color="textSecondary"
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={isRevealed ? maskLabels.hide : maskLabels.show}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      {error !== undefined && (
        <AppText role="alert" variant="secondaryStrong" color="danger" style={styles.note}>
          {error}
        </AppText>
      )}
      {hint !== undefined && (
        <AppText variant="secondary" color="textSecondary" style={styles.note}>
          {hint}
        </AppText>
      )}
    </ScrollTarget>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.sm },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderRadius: RADII.input,
    borderWidth: SIZES.border,
  },
  input: { minHeight: 50, marginRight: SPACING.xs },
  note: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.xs },
});
