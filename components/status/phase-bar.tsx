import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';
import { getProgressStep, PROGRESS_STEP_COUNT } from '@/domain/deployments/deployment-progress';
import { useColors } from '@/hooks/use-colors';
import type { ActiveDeployment } from '@/types/deployment';

type PhaseBarProps = {
  deployment: ActiveDeployment;
};

export function PhaseBar({ deployment }: PhaseBarProps): ReactElement {
  const { accent, accentBorder } = useColors();
  const step = getProgressStep(deployment);
  return (
    <View aria-hidden style={styles.bar}>
      {Array.from({ length: PROGRESS_STEP_COUNT }, (_, index) => (
        <View
          key={index}
          style={[styles.segment, { backgroundColor: index < step ? accent : accentBorder }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: SPACING.xs },
  segment: { flex: 1, height: 5, borderRadius: RADII.pill },
});
