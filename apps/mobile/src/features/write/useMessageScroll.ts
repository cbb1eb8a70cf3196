import { type RefObject, useEffect, useEffectEvent, useRef } from 'react';
import type { LayoutChangeEvent, ScrollView, TextInput } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useIsKeyboardVisible } from './useIsKeyboardVisible';
import { durations } from '../../theme';

/** The cursor of a longer message can be far below the field's top, so the system scrolls to it. */
const MAX_MESSAGE_LENGTH = 80;

interface MessageScroll {
  scrollRef: RefObject<ScrollView | null>;
  inputRef: RefObject<TextInput | null>;
  handleFieldLayout(event: LayoutChangeEvent): void;
}

/** Scrolls the message field to the top of the screen when the keyboard opens for it. */
export function useMessageScroll(messageLength: number): MessageScroll {
  const isKeyboardVisible = useIsKeyboardVisible();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const inputRef = useRef<TextInput>(null);
  const fieldOffsetRef = useRef(0);

  const scrollToField = useEffectEvent(() => {
    if (messageLength <= MAX_MESSAGE_LENGTH && inputRef.current?.isFocused())
      scrollRef.current?.scrollTo({ y: fieldOffsetRef.current, animated: !isMotionReduced });
  });

  useEffect(() => {
    if (!isKeyboardVisible) return;
    // On Android, the scroll view shrinks only after the keyboard event.
    const timer = setTimeout(() => scrollToField(), durations.short);
    return () => clearTimeout(timer);
  }, [isKeyboardVisible]);

  return {
    scrollRef,
    inputRef,
    handleFieldLayout({ nativeEvent }) {
      fieldOffsetRef.current = nativeEvent.layout.y;
    },
  };
}
