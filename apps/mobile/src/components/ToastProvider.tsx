import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { useAnnouncement } from './useAnnouncement';
import { createRequiredContext } from '../services/context';
import { colors, panelStyle, sizes, spacing } from '../theme';

const MIN_DURATION_MS = 2000;
const DURATION_PER_CHARACTER_MS = 50;

const [ToastContext, useToast] = createRequiredContext<(message: string) => void>('ToastContext');

export { useToast };

/** Shows a short message under the header, for a time that grows with its length. */
export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const [message, setMessage] = useState<string>();
  useAnnouncement(message);

  useEffect(() => {
    if (message === undefined) return;
    const durationMs = MIN_DURATION_MS + message.length * DURATION_PER_CHARACTER_MS;
    const timer = setTimeout(() => setMessage(undefined), durationMs);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <ToastContext value={setMessage}>
      {children}
      {message !== undefined && (
        <View style={[styles.layer, { top: insets.top + sizes.touchTarget }]}>
          <View style={styles.toast}>
            <AppText variant="captionStrong" color="onPrimary" isCentered>
              {message}
            </AppText>
          </View>
        </View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    ...panelStyle,
    maxWidth: sizes.maxContentWidth,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.text,
  },
});
