import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { SIZES, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

type HeroFrameProps = {
  children: ReactNode;
  /** At the bottom of the screen, or after `children` when they need scrolling. */
  buttons: ReactNode;
};

const GRADIENT_STOPS = [0, 0.5] as const;

/** Replaces `Screen`, whose plain background would cover the gradient behind the status bar. */
export function HeroFrame({ children, buttons }: HeroFrameProps): ReactElement {
  const { heroBackground, background } = useColors();
  return (
    <LinearGradient
      colors={[heroBackground, background]}
      locations={GRADIENT_STOPS}
      style={styles.fill}
    >
      <SafeAreaView style={styles.fill}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <View style={styles.main}>{children}</View>
          <View style={styles.buttons}>{buttons}</View>
        </ScrollView>
      </SafeAreaView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZES.maxDialogWidth + 2 * SPACING.xl,
    gap: SPACING.xl,
    padding: SPACING.xl,
  },
  main: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xl },
  buttons: { gap: SPACING.sm },
});
