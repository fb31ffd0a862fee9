import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type ColorName, SIZES, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { useIsKeyboardVisible } from '@/hooks/use-is-keyboard-visible';

type BottomBarProps = {
  background: ColorName;
  children: ReactNode;
};

/** The last child of a `Screen`. It sits on the keyboard, or else clears the system's bottom bar. */
export function BottomBar({ background, children }: BottomBarProps): ReactElement {
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const paddingBottom = SPACING.sm + (useIsKeyboardVisible() ? 0 : bottom);

  return (
    <View
      style={[
        styles.bar,
        { backgroundColor: colors[background], borderColor: colors.border, paddingBottom },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: SPACING.sm, borderTopWidth: SIZES.border },
});
