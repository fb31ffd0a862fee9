import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useColors } from '@/hooks/use-colors';

/** Fills its parent, which clips it with `overflow: 'hidden'`. */
export function PrimaryGradient(): ReactElement {
  const { primaryStart, primaryEnd } = useColors();
  return (
    <LinearGradient
      colors={[primaryStart, primaryEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={StyleSheet.absoluteFill}
    />
  );
}
