import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { Mascot } from '../../../components/pixel/Mascot';
import { Sticker } from '../../../components/stickers/Sticker';
import type { Size } from '../../../components/useLayoutSize';
import { durations, ltrStyle, panelStyle, sizes } from '../../../theme';
import { CardThumbnail } from '../CardThumbnail';
import { fitSize, FORMAT_PIXEL_SIZES } from '../design/formats';
import { useCardDesign } from '../design/useCardDesign';

const TILT_DEGREES = -3;

/** The finished card, which settles into a tilt beside the cheering mascot. It fits in bounds. */
export function SavedCardCelebration({
  cardId,
  bounds,
}: {
  cardId: string;
  bounds: Size;
}): ReactNode {
  const format = useCardDesign(cardId)?.format ?? 'portrait';
  const size = fitSize(FORMAT_PIXEL_SIZES[format], bounds);
  const unit = size.width / 8;
  const progress = useSharedValue(0);

  useEffect(() => progress.set(withTiming(1, { duration: durations.long })), [progress]);

  const cardStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: 0.85 + 0.15 * progress.get() },
      { rotate: `${TILT_DEGREES * progress.get()}deg` },
    ],
  }));

  return (
    <View style={[ltrStyle, styles.scene]}>
      <Animated.View style={[styles.card, cardStyle]}>
        <CardThumbnail cardId={cardId} {...size} />
      </Animated.View>
      <View style={[styles.decoration, { left: -1.7 * unit, top: unit }]}>
        <Sticker stickerId="sparkle" size={1.3 * unit} />
      </View>
      <View style={[styles.decoration, { right: -1.4 * unit, top: 2.5 * unit }]}>
        <Sticker stickerId="heart" size={1.1 * unit} />
      </View>
      <View style={[styles.decoration, { right: -1.9 * unit, bottom: -0.5 * unit }]}>
        <Mascot pose="cheering" width={3 * unit} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { alignSelf: 'center' },
  card: { borderRadius: sizes.radiusSmall, boxShadow: panelStyle.boxShadow },
  decoration: { position: 'absolute' },
});
