import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useCallback,
  useEffect,
  useRef,
} from 'react';
import { type LayoutChangeEvent, ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { screenStyles } from './screen';

type FormScrollViewProps = {
  children: ReactNode;
};

const TARGET_MARGIN = SPACING.md;
const SCROLL_EVENT_INTERVAL_MS = 16;

const ScrollIntoViewContext = createContext<((target: View | null) => void) | null>(null);

/** Keeps the latest active `ScrollTarget` visible, also when the keyboard shrinks the viewport. */
export function FormScrollView({ children }: FormScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const targetRef = useRef<View>(null);
  const scrollOffset = useRef(0);
  const viewportHeight = useRef(0);

  const scrollIntoView = useCallback((target: View | null) => {
    targetRef.current = target;
    if (!contentRef.current) return;
    target?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const offsetForTop = top - TARGET_MARGIN;
      const offsetForBottom = top + height + TARGET_MARGIN - viewportHeight.current;
      const offset = Math.min(offsetForTop, Math.max(offsetForBottom, scrollOffset.current));
      scrollViewRef.current?.scrollTo({ y: Math.max(0, offset) });
    });
  }, []);

  function resizeViewport({ nativeEvent }: LayoutChangeEvent): void {
    viewportHeight.current = nativeEvent.layout.height;
    scrollIntoView(targetRef.current);
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      onLayout={resizeViewport}
      onScroll={({ nativeEvent }) => (scrollOffset.current = nativeEvent.contentOffset.y)}
      onScrollBeginDrag={() => (targetRef.current = null)}
    >
      <View ref={contentRef} collapsable={false} style={[screenStyles.column, styles.content]}>
        <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
      </View>
    </ScrollView>
  );
}

type ScrollTargetProps = {
  isActive?: boolean;
  children: ReactNode;
};

/** Scrolls into view when it becomes active, and again when its layout changes while it is. */
export function ScrollTarget({ isActive = true, children }: ScrollTargetProps): ReactElement {
  const scrollIntoView = use(ScrollIntoViewContext);
  const viewRef = useRef<View>(null);
  const scrollIfActive = useCallback(() => {
    if (isActive) scrollIntoView?.(viewRef.current);
  }, [isActive, scrollIntoView]);

  useEffect(scrollIfActive, [scrollIfActive]);

  return (
    <View ref={viewRef} onLayout={scrollIfActive}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
});
