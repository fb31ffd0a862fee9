import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { Modal, Pressable, StyleSheet, View, type ViewStyle } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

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
  const navigation = useNavigation();
  const { top, left, right } = useSafeAreaInsets();
  const insets = { marginTop: top, marginLeft: left, marginRight: right };

  // A modal would stay above a screen that a link opens.
  useEffect(() => navigation.addListener('blur', onClose), [navigation, onClose]);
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
        <View onAccessibilityEscape={onClose} style={[styles.content, insets, style]}>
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
