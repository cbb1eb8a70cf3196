import { type RefObject, useEffect, useEffectEvent, useRef, useState } from 'react';
import type { LayoutChangeEvent, LayoutRectangle, ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useIsKeyboardVisible } from './useIsKeyboardVisible';
import { durations } from '../theme';

interface KeyboardScroll {
  scrollRef: RefObject<ScrollView | null>;
  handleFieldLayout(event: LayoutChangeEvent): void;
}

/** Scrolls a field to the top when the keyboard opens, and when its layout changes while it is open. */
export function useKeyboardScroll(shouldScroll: () => boolean = () => true): KeyboardScroll {
  const isKeyboardVisible = useIsKeyboardVisible();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const [fieldLayout, setFieldLayout] = useState<LayoutRectangle | null>(null);

  const scrollToOffset = useEffectEvent((y: number) => {
    if (shouldScroll()) scrollRef.current?.scrollTo({ y, animated: !isMotionReduced });
  });

  useEffect(() => {
    if (!isKeyboardVisible || !fieldLayout) return;
    // On Android, the scroll view shrinks only after the keyboard event.
    const timer = setTimeout(() => scrollToOffset(fieldLayout.y), durations.short);
    return () => clearTimeout(timer);
  }, [isKeyboardVisible, fieldLayout]);

  return { scrollRef, handleFieldLayout: ({ nativeEvent }) => setFieldLayout(nativeEvent.layout) };
}
