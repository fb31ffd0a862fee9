import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { useIsTextLarge } from '@/hooks/use-window-layout';

import { AppText } from './app-text';
import { Icon } from './icon';

type ListRowProps = Pick<
  PressableProps,
  'role' | 'aria-label' | 'accessibilityHint' | 'aria-checked' | 'testID'
> & {
  title: string;
  /** Text, which can contain nested `AppText`. */
  subtitle?: ReactNode;
  leading?: ReactNode;
  /** A short text element after the title. Large text moves it below the subtitle. */
  value?: ReactNode;
  /** An icon or a switch. */
  trailing?: ReactNode;
  /** A control of its own, such as a star. It sits beside the pressable area, not inside it. */
  accessory?: ReactNode;
  hasChevron?: boolean;
  titleVariant?: 'rowTitle' | 'rowLabel';
  onPress?: () => void;
};

/** The row of every card list. */
export function ListRow({
  title,
  subtitle,
  leading,
  value,
  trailing,
  accessory,
  hasChevron = false,
  titleVariant = 'rowLabel',
  onPress,
  ...pressableProps
}: ListRowProps): ReactElement {
  const colors = useColors();
  const isTextLarge = useIsTextLarge();
  const mainStyle = [styles.main, accessory !== undefined && styles.mainBesideAccessory];
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <AppText variant={titleVariant} numberOfLines={isTextLarge ? undefined : 2}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="secondary" color="textSecondary">
            {subtitle}
          </AppText>
        )}
        {isTextLarge && value}
      </View>
      {!isTextLarge && value}
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={17} color="textTertiary" />}
    </>
  );

  return (
    <View style={[styles.row, accessory !== undefined && styles.rowWithAccessory]}>
      {onPress ? (
        <Pressable
          role="button"
          onPress={onPress}
          style={({ pressed }) => [mainStyle, pressed && { backgroundColor: colors.surface }]}
          {...pressableProps}
        >
          {content}
        </Pressable>
      ) : (
        <View accessible style={mainStyle}>
          {content}
        </View>
      )}
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  rowWithAccessory: { paddingRight: SPACING.xs },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 56,
    paddingHorizontal: SPACING.rowInset,
    paddingVertical: 10,
  },
  mainBesideAccessory: { paddingRight: 0 },
  text: { flex: 1, gap: 1 },
});
