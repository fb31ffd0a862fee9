import { useIsFocused } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';

import { SECOND_MS } from '@/constants/time';
import { selectClockOffsetMs } from '@/store/selectors';

import { useAppState } from './use-app-state';

const DEFAULT_INTERVAL_MS = 15 * SECOND_MS;

type Primitive = string | number | boolean | null;

/**
 * Derives a value from the device's time, and renders again only when that value changes.
 * It pauses while another screen or tab has the focus.
 */
export function useClock<Value extends Primitive>(
  compute: (nowMs: number) => Value,
  intervalMs = DEFAULT_INTERVAL_MS,
): Value {
  const isFocused = useIsFocused();
  const subscribe = useCallback(
    (onTick: () => void) => {
      const timer = isFocused ? setInterval(onTick, intervalMs) : undefined;
      return () => clearInterval(timer);
    },
    [intervalMs, isFocused],
  );
  return useSyncExternalStore(subscribe, () => compute(Date.now()));
}

/** Like `useClock`, in the server's time, which is that of its deployments. */
export function useServerClock<Value extends Primitive>(
  serverId: string,
  compute: (serverTimeMs: number) => Value,
  intervalMs?: number,
): Value {
  const clockOffsetMs = useAppState((state) => selectClockOffsetMs(state, serverId));
  return useClock((nowMs) => compute(nowMs + clockOffsetMs), intervalMs);
}
