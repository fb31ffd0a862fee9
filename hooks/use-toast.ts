import { useCallback } from 'react';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { SECOND_MS } from '@/constants/time';

import { useServices } from './use-services';

export type ToastKind = 'success' | 'info' | 'error';

export interface ToastContent {
  kind: ToastKind;
  title: string;
  message?: string;
}

const VISIBILITY_MS: Record<ToastKind, number> = {
  success: 4 * SECOND_MS,
  info: 5 * SECOND_MS,
  error: 8 * SECOND_MS,
};

/** The returned function also works after its component has unmounted. */
export function useToast(): (content: ToastContent) => void {
  const { haptics } = useServices().adapters;
  return useCallback(
    ({ kind, title, message }) => {
      if (kind !== 'info') haptics?.play(kind);
      AccessibilityInfo.announceForAccessibility([title, message].filter(Boolean).join('. '));
      Toast.show({ type: kind, text1: title, text2: message, visibilityTime: VISIBILITY_MS[kind] });
    },
    [haptics],
  );
}
