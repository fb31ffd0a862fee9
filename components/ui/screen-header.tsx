import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '@/constants/theme';
import { useIsKeyboardVisible } from '@/hooks/use-is-keyboard-visible';
import { useIsHeightCompact } from '@/hooks/use-window-layout';

import { AppText } from './app-text';
import { IconButton } from './icon-button';
import { screenStyles } from './screen';

type HeaderBarProps = {
  children: ReactNode;
};

/** The fixed row at the top of a screen. */
export function HeaderBar({ children }: HeaderBarProps): ReactElement {
  return <View style={[screenStyles.column, styles.bar]}>{children}</View>;
}

type ScreenHeaderProps = {
  title?: string;
  /** Text, which can contain nested `AppText`. */
  subtitle?: ReactNode;
  /** `IconButton`s at the trailing edge. */
  actions?: ReactNode;
};

/** The header of a pushed screen, with its Back button. */
export function ScreenHeader({ title, subtitle, actions }: ScreenHeaderProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isHeightCompact = useIsHeightCompact();
  const isKeyboardVisible = useIsKeyboardVisible();
  // The space above the keyboard then holds only the focused field and the bottom bar.
  if (isKeyboardVisible && isHeightCompact) return null;
  return (
    <HeaderBar>
      <IconButton icon="chevron-back" label={t('common.back')} onPress={navigation.goBack} />
      <View style={styles.titles}>
        {title !== undefined && (
          <AppText role="heading" variant="rowTitle" numberOfLines={1}>
            {title}
          </AppText>
        )}
        {Boolean(subtitle) && (
          <AppText variant="secondary" color="textSecondary" numberOfLines={1}>
            {subtitle}
          </AppText>
        )}
      </View>
      <View style={styles.actions}>{actions}</View>
    </HeaderBar>
  );
}

type LargeTitleProps = {
  title: string;
  subtitle?: string;
};

export function LargeTitle({ title, subtitle }: LargeTitleProps): ReactElement {
  return (
    <View style={styles.largeTitle}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      {subtitle !== undefined && <AppText color="textSecondary">{subtitle}</AppText>}
    </View>
  );
}

/** A control's touch target is larger than its circle, which should align with the margin. */
const TOUCH_TARGET_OVERHANG = (SIZES.touchTarget - SIZES.headerControl) / 2;

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xxs,
    paddingHorizontal: SPACING.lg - TOUCH_TARGET_OVERHANG,
    paddingVertical: SPACING.xs,
    minHeight: 56,
  },
  titles: { flex: 1, alignItems: 'center', paddingHorizontal: SPACING.xs },
  actions: { flexDirection: 'row', gap: SPACING.xxs, minWidth: SIZES.touchTarget },
  largeTitle: { gap: SPACING.xxs, paddingHorizontal: SPACING.xs, paddingTop: SPACING.xxs },
});
