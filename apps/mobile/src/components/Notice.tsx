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

interface NoticeAction {
  label: string;
  onPress(): void;
}

interface Props {
  tone: Tone;
  message: string;
  /** Replaces the tone's icon. */
  icon?: LucideIcon;
  action?: NoticeAction;
  /** Shown before action, with less emphasis. */
  dismissAction?: NoticeAction;
  /** Limits the text size of a notice that does not scroll, so that it cannot fill the screen. */
  isPinned?: boolean;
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
  dismissAction,
  isPinned = false,
  style,
}: Props): ReactNode {
  const { text, surface } = tones[tone];
  useAnnouncement(tone === 'error' || tone === 'success' ? message : undefined);

  return (
    <View style={[styles.notice, { backgroundColor: colors[surface] }, style]}>
      <View style={styles.content}>
        <Icon icon={icon} color={text} size={20} />
        <AppText
          variant="caption"
          color={text}
          maxFontSizeMultiplier={isPinned ? 1.3 : 2}
          style={styles.message}
        >
          {message}
        </AppText>
      </View>
      {action && (
        <View style={styles.actions}>
          {dismissAction && <TextButton {...dismissAction} color={text} variant="caption" />}
          <TextButton {...action} color="text" variant="captionStrong" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: sizes.radius },
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.md },
  message: { flex: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.xl,
    // The buttons' touch targets provide the space under the message.
    marginTop: -spacing.lg,
    paddingHorizontal: spacing.lg,
  },
});
