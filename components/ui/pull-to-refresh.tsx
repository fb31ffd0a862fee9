import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useColors } from '@/hooks/use-colors';

/** Passes every prop on, because a scroll view hands its content to its refresh control. */
export function PullToRefresh(props: RefreshControlProps): ReactElement {
  const colors = useColors();
  return (
    <RefreshControl
      tintColor={colors.textSecondary}
      colors={[colors.text]}
      progressBackgroundColor={colors.card}
      {...props}
    />
  );
}
