import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, RADII } from '@/constants/theme';
import { countByUrgency } from '@/domain/resources/urgency';
import { useColors } from '@/hooks/use-colors';
import { useResources } from '@/hooks/use-resources';
import { useServerStatus } from '@/hooks/use-servers';

type ServerDotProps = {
  serverId: string;
};

function useDotColor(serverId: string): ColorName {
  const { problem } = useServerStatus(serverId);
  const { failing, deploying } = countByUrgency(useResources(serverId));
  if (problem) return 'warningFill';
  if (failing > 0) return 'danger';
  return deploying > 0 ? 'accent' : 'textTertiary';
}

export function ServerDot({ serverId }: ServerDotProps): ReactElement {
  const backgroundColor = useColors()[useDotColor(serverId)];
  return <View style={[styles.dot, { backgroundColor }]} />;
}

const styles = StyleSheet.create({
  dot: { width: 9, height: 9, borderRadius: RADII.pill },
});
