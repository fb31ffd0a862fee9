import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View, type ViewStyle } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useColors } from '@/hooks/use-colors';

type OverlayProps = {
  onClose: () => void;
  /** Positions `children` in the window. */
  style: ViewStyle;
  children: ReactNode;
};

/** A modal backdrop. A tap on it, Android's back and the screen reader's escape all close it. */
export function Overlay({ onClose, style, children }: OverlayProps): ReactElement {
  const backgroundColor = useColors().backdrop;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.fill}>
        <Pressable
          aria-hidden
          focusable={false}
          onPress={onClose}
          style={[StyleSheet.absoluteFill, { backgroundColor }]}
        />
        <View onAccessibilityEscape={onClose} style={[styles.content, style]}>
          {children}
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
});
