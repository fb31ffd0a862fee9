import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SIZES, SPACING, SPRING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import { AppText } from './app-text';
import { IconButton } from './icon-button';
import { Overlay } from './overlay';

type SheetProps = {
  title: string;
  onClose: () => void;
  children: ReactNode;
};

const ENTRANCE_OFFSET = 240;
const CLOSING_DRAG_DISTANCE = 80;
const SLIDE = { ...SPRING, overshootClamping: true };

/** A bottom sheet, shown while it is mounted. Dragging its header down closes it. */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const offset = useSharedValue(ENTRANCE_OFFSET);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const drag = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > CLOSING_DRAG_DISTANCE) onClose();
      else offset.set(withSpring(0, SLIDE));
    });

  useEffect(() => offset.set(withSpring(0, SLIDE)), [offset]);

  return (
    <Overlay onClose={onClose} style={styles.position}>
      <Animated.View style={[styles.sheet, { backgroundColor: colors.background }, slide]}>
        <GestureDetector gesture={drag}>
          <View collapsable={false}>
            <View style={[styles.handle, { backgroundColor: colors.neutralFill }]} />
            <View style={styles.header}>
              <AppText role="heading" variant="heading" style={styles.title}>
                {title}
              </AppText>
              <IconButton
                icon="close"
                variant="plain"
                color="textSecondary"
                label={t('common.close')}
                onPress={onClose}
              />
            </View>
          </View>
        </GestureDetector>
        <ScrollView
          bounces={false}
          contentContainerStyle={[styles.content, { paddingBottom: bottom + SPACING.lg }]}
        >
          {children}
        </ScrollView>
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  position: { justifyContent: 'flex-end' },
  sheet: {
    width: '100%',
    maxWidth: SIZES.maxContentWidth,
    maxHeight: '92%',
    borderTopLeftRadius: RADII.dialog,
    borderTopRightRadius: RADII.dialog,
  },
  handle: {
    alignSelf: 'center',
    width: 38,
    height: 5,
    marginTop: SPACING.sm,
    borderRadius: RADII.pill,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg + SPACING.xs,
    paddingRight: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  title: { flex: 1, paddingVertical: SPACING.sm },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
});
