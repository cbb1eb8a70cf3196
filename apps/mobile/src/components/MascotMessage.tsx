import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Mascot, type MascotPose } from './pixel/Mascot';
import { useAnnouncement } from './useAnnouncement';
import { colors, sizes, spacing, type Tone, tones } from '../theme';

interface Props {
  message: string;
  tone: Tone;
  pose?: MascotPose;
}

/** The mascot with a speech bubble. Each new message is announced to screen readers. */
export function MascotMessage({ message, tone, pose }: Props): ReactNode {
  const { text, surface } = tones[tone];
  useAnnouncement(message);

  return (
    <View style={styles.row}>
      <Mascot pose={pose} width={52} />
      <View style={[styles.bubble, { backgroundColor: colors[surface] }]}>
        <AppText variant="captionStrong" color={text} maxFontSizeMultiplier={1.3}>
          {message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  bubble: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: sizes.radius,
  },
});
