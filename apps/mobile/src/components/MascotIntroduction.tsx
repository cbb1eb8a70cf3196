import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { useIsWindowShort } from './useIsWindowShort';
import { ltrStyle, spacing } from '../theme';
import { Mascot, type MascotPose } from './pixel/Mascot';
import { Sticker } from './stickers/Sticker';
import type { StickerId } from './stickers/stickerCatalog';

interface Props {
  pose: MascotPose;
  stickerIds: [left: StickerId, right: StickerId];
  title: string;
  message: string;
}

/** The mascot between stickers, above a headline. */
export function MascotIntroduction({ pose, stickerIds, title, message }: Props): ReactNode {
  const isWindowShort = useIsWindowShort();
  const scale = isWindowShort ? 0.6 : 1;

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
      <AppText variant={isWindowShort ? 'caption' : 'body'} color="textMuted" isCentered>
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
