import { act, renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, type LayoutChangeEvent, type ScrollView } from 'react-native';

import { useKeyboardScroll } from './useKeyboardScroll';
import { durations } from '../theme';

const FIELD_OFFSET = 200;

function renderField(shouldScroll?: () => boolean) {
  const scrollTo = jest.fn();
  const { result } = renderHook(() => useKeyboardScroll(shouldScroll));
  result.current.scrollRef.current = { scrollTo } as unknown as ScrollView;
  const event = { nativeEvent: { layout: { y: FIELD_OFFSET } } } as LayoutChangeEvent;
  act(() => result.current.handleFieldLayout(event));
  return scrollTo;
}

function openKeyboard() {
  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: {} }));
}

beforeEach(() => {
  jest.useFakeTimers();
  DeviceEventEmitter.emit('keyboardDidHide', {});
});

afterEach(() => jest.useRealTimers());

it('scrolls the field to the top when the keyboard opens', () => {
  const scrollTo = renderField();

  openKeyboard();
  jest.advanceTimersByTime(durations.short);

  expect(scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: FIELD_OFFSET }));
});

it('scrolls to a field that mounts while the keyboard is open', () => {
  openKeyboard();

  const scrollTo = renderField();
  jest.advanceTimersByTime(durations.short);

  expect(scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: FIELD_OFFSET }));
});

it('does not scroll when shouldScroll returns false', () => {
  const scrollTo = renderField(() => false);

  openKeyboard();
  jest.advanceTimersByTime(durations.short);

  expect(scrollTo).not.toHaveBeenCalled();
});
