import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { TextButton } from './TextButton';
import { useAnnouncement } from './useAnnouncement';
import { colors, sizes, spacing, type Tone, tones } from '../theme';

interface Props {
  tone: Tone;
  message: string;
  /** Replaces the tone's icon. */
  icon?: LucideIcon;
  action?: { label: string; onPress(): void };
  style?: StyleProp<ViewStyle>;
}

const TONE_ICONS: Record<Tone, LucideIcon> = {
  neutral: Info,
  info: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  error: CircleAlert,
};

/** An inline status message. Errors and successes are announced to screen readers. */
export function Notice({
  tone,
  message,
  icon = TONE_ICONS[tone],
  action,
  style,
}: Props): ReactNode {
  const { text, surface } = tones[tone];
  useAnnouncement(tone === 'error' || tone === 'success' ? message : undefined);

  return (
    <View style={[styles.notice, { backgroundColor: colors[surface] }, style]}>
      <Icon icon={icon} color={text} size={20} />
      <AppText variant="caption" color={text} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <TextButton {...action} color={text} variant="captionStrong" style={styles.action} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: sizes.radius,
  },
  message: { flex: 1, paddingVertical: spacing.md },
  action: { maxWidth: '40%' },
});
