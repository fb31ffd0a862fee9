import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { SIZES, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

type HeroFrameProps = {
  children: ReactNode;
  /** They stay at the bottom of the screen while `children` scroll. */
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
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={[styles.column, styles.content]}
        >
          {children}
        </ScrollView>
        <View style={[styles.column, styles.buttons]}>{buttons}</View>
      </SafeAreaView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZES.maxDialogWidth + 2 * SPACING.xl,
    paddingHorizontal: SPACING.xl,
  },
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xl, paddingVertical: SPACING.xl },
  buttons: { gap: SPACING.sm, paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
});
