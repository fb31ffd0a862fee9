import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DemoBanner } from '@/components/shell/demo-banner';
import { SIZES, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

type ScreenProps = {
  children: ReactNode;
  /** False in the server editor, which works on a real server also in demo mode. */
  hasDemoBanner?: boolean;
};

/** The frame of every screen: background, top and side insets, demo banner and keyboard. */
export function Screen({ children, hasDemoBanner = true }: ScreenProps): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  const backgroundColor = useColors().background;
  return (
    // Android draws edge to edge and no longer resizes the window, so both platforms pad.
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor }]}>
      <View style={[styles.fill, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
        {hasDemoBanner && <DemoBanner />}
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

type ScreenScrollViewProps = Pick<ScrollViewProps, 'children' | 'refreshControl' | 'onScroll'> & {
  /** False above a tab bar or a footer, which clear the home indicator themselves. */
  hasBottomInset?: boolean;
};

const SCROLL_EVENT_INTERVAL_MS = 16;

export function ScreenScrollView({
  hasBottomInset = true,
  ...scrollViewProps
}: ScreenScrollViewProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const paddingBottom = SPACING.xl + (hasBottomInset ? bottom : 0);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      contentContainerStyle={[screenStyles.column, styles.scrollContent, { paddingBottom }]}
      {...scrollViewProps}
    />
  );
}

export const screenStyles = StyleSheet.create({
  /** The screen's margins, and a readable width on a tablet. */
  column: {
    width: '100%',
    maxWidth: SIZES.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
  },
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1 },
});
