import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from './AppText';
import { ltrStyle, spacing } from '../theme';
import { Mascot, type MascotPose } from './pixel/Mascot';
import { Sticker } from './stickers/Sticker';
import type { StickerId } from './stickers/stickerCatalog';

/** Below this window height, a smaller illustration leaves room for the screen's controls. */
const MIN_REGULAR_WINDOW_HEIGHT = 700;

interface Props {
  pose: MascotPose;
  stickerIds: [left: StickerId, right: StickerId];
  title: string;
  message: string;
}

/** The mascot between stickers, above a headline. */
export function MascotIntroduction({ pose, stickerIds, title, message }: Props): ReactNode {
  const scale = useWindowDimensions().height < MIN_REGULAR_WINDOW_HEIGHT ? 0.6 : 1;

  return (
    <View style={styles.introduction}>
      <View style={[styles.illustration, ltrStyle]}>
        <View style={styles.leftSticker}>
          <Sticker stickerId={stickerIds[0]} size={55 * scale} />
        </View>
        <Mascot pose={pose} width={143 * scale} />
        <View style={styles.rightStickers}>
          <Sticker stickerId="sparkle" size={35 * scale} />
          <Sticker stickerId={stickerIds[1]} size={45 * scale} />
        </View>
      </View>
      <AppText role="heading" variant="display" isCentered>
        {title}
      </AppText>
      <AppText color="textMuted" isCentered>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.sm, paddingVertical: spacing.sm },
  illustration: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  leftSticker: { transform: [{ rotate: '-12deg' }] },
  rightStickers: { gap: spacing.sm, transform: [{ rotate: '-8deg' }] },
});
