import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { Mascot } from '../../../components/pixel/Mascot';
import { Sticker } from '../../../components/stickers/Sticker';
import { useLayoutSize } from '../../../components/useLayoutSize';
import { durations, ltrStyle, panelStyle, sizes } from '../../../theme';
import { CardThumbnail } from '../CardThumbnail';
import { fitSize, FORMAT_PIXEL_SIZES, getCardHeight } from '../design/formats';
import { useCardDesign } from '../design/useCardDesign';

const TILT_DEGREES = -3;
/** The card's largest share of the area's width, which leaves room for the decorations. */
const CARD_WIDTH_SHARE = 0.68;
const MIN_AREA_SIZE = { width: 288, height: 160 };

/** The finished card, which settles into a tilt beside the cheering mascot. It takes the free height. */
export function SavedCardCelebration({ cardId }: { cardId: string }): ReactNode {
  const format = useCardDesign(cardId)?.format ?? 'portrait';
  const [area, handleLayout] = useLayoutSize(MIN_AREA_SIZE);
  const maxWidth = area.width * CARD_WIDTH_SHARE;
  const size = fitSize(FORMAT_PIXEL_SIZES[format], { width: maxWidth, height: area.height });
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
    <View
      style={[styles.area, { maxHeight: maxWidth * getCardHeight(format) }]}
      onLayout={handleLayout}
    >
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
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    flexGrow: 1,
    minHeight: MIN_AREA_SIZE.height,
    alignItems: 'center',
    justifyContent: 'center',
  },
  scene: { position: 'absolute' },
  card: { borderRadius: sizes.radiusSmall, boxShadow: panelStyle.boxShadow },
  decoration: { position: 'absolute' },
});
