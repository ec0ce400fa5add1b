import { type ComponentPropsWithRef, useRef } from 'react';
import type { LayoutChangeEvent, LayoutRectangle, ScrollView } from 'react-native';

import { SPACING } from '../theme/layout';

export interface FieldScroller {
  scrollViewProps: ComponentPropsWithRef<typeof ScrollView>;
  /** Call from the `onLayout` of a direct child of the scroll view. */
  recordLayout: (fieldName: string, event: LayoutChangeEvent) => void;
  recordFocus: (fieldName: string) => void;
  scrollToField: (fieldName: string) => void;
}

/** Keeps the focused field, with its error and suggestions, visible above the keyboard. */
export function useScrollToFocusedField(): FieldScroller {
  const scrollViewRef = useRef<ScrollView>(null);
  const layouts = useRef<Record<string, LayoutRectangle>>({});
  const focusedFieldName = useRef('');
  const viewport = useRef({ offsetY: 0, height: 0 });

  function scrollToFocusedField(): void {
    const layout = layouts.current[focusedFieldName.current];
    if (!layout || viewport.current.height === 0) return;
    const bottomAlignedY = layout.y + layout.height + SPACING.sm - viewport.current.height;
    const y = Math.min(layout.y, bottomAlignedY);
    if (y > viewport.current.offsetY) scrollViewRef.current?.scrollTo({ y });
  }

  return {
    scrollViewProps: {
      ref: scrollViewRef,
      scrollEventThrottle: 50,
      onScroll(event) {
        viewport.current.offsetY = event.nativeEvent.contentOffset.y;
      },
      onLayout(event) {
        const { height } = event.nativeEvent.layout;
        const hasShrunk = height < viewport.current.height;
        viewport.current.height = height;
        if (hasShrunk) scrollToFocusedField();
      },
    },
    recordLayout(fieldName, event) {
      layouts.current[fieldName] = event.nativeEvent.layout;
      if (fieldName === focusedFieldName.current) scrollToFocusedField();
    },
    scrollToField(fieldName) {
      scrollViewRef.current?.scrollTo({ y: layouts.current[fieldName]?.y });
    },
    recordFocus(fieldName) {
      focusedFieldName.current = fieldName;
      scrollToFocusedField();
    },
  };
}
