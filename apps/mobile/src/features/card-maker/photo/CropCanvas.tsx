import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, Image, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { CropMask } from './CropMask';
import { moveCrop, zoomCrop } from './cropRules';
import { useLayoutSize } from '../../../components/useLayoutSize';
import type { CropRectangle, Photo } from '../../../services/photoPicker';
import { colors, ltrStyle, sizes, spacing } from '../../../theme';
import { fitSize } from '../design/formats';

interface Props {
  photo: Photo;
  crop: SharedValue<CropRectangle>;
  /** The width ÷ height of crop. */
  aspectRatio: number;
}

const INITIAL_SIZE = { width: 348, height: 348 };

/** The crop moves against the photo. Distances are fractions of the crop. */
const MOVE_ACTIONS = [
  { name: 'moveUp', dx: 0, dy: 0.1 },
  { name: 'moveDown', dx: 0, dy: -0.1 },
  { name: 'moveLeft', dx: 0.1, dy: 0 },
  { name: 'moveRight', dx: -0.1, dy: 0 },
] as const;

/** A fixed opening with the photo behind it. Pan and pinch change crop on the UI thread. */
export function CropCanvas({ photo, crop, aspectRatio }: Props): ReactNode {
  const { t } = useTranslation('cardMaker');
  const [size, handleLayout] = useLayoutSize(INITIAL_SIZE);
  const { width, height } = fitSize(
    { width: aspectRatio, height: 1 },
    { width: size.width - 2 * spacing.xl, height: size.height - 2 * spacing.xl },
  );
  const left = (size.width - width) / 2;
  const top = (size.height - height) / 2;
  const imageSize = fitSize(photo, size);

  const pan = Gesture.Pan()
    .withTestId('crop-pan')
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const pixelsPerPoint = crop.get().w / width;
      crop.set(moveCrop(crop.get(), photo, -changeX * pixelsPerPoint, -changeY * pixelsPerPoint));
    });
  const pinch = Gesture.Pinch()
    .withTestId('crop-pinch')
    .onChange(({ scaleChange, focalX, focalY }) => {
      const focus = { x: (focalX - left) / width, y: (focalY - top) / height };
      crop.set(zoomCrop(crop.get(), photo, scaleChange, focus));
    });

  // The image is centred on the opening, then shifted by the distance between the two centres.
  const imageStyle = useAnimatedStyle(() => {
    const { x, y, w, h } = crop.get();
    const pointsPerPixel = width / w;
    return {
      transform: [
        { translateX: ((photo.width - w) / 2 - x) * pointsPerPixel },
        { translateY: ((photo.height - h) / 2 - y) * pointsPerPixel },
        { scale: (photo.width * pointsPerPixel) / imageSize.width },
      ],
    };
  });

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const action = MOVE_ACTIONS.find(({ name }) => name === nativeEvent.actionName);
    const current = crop.get();
    if (action) crop.set(moveCrop(current, photo, action.dx * current.w, action.dy * current.h));
  }

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pan, pinch)}>
      <View
        accessible
        role="img"
        aria-label={t('layers.photo')}
        accessibilityActions={MOVE_ACTIONS.map(({ name }) => ({
          name,
          label: t(`actions.${name}`),
        }))}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={handleLayout}
        style={[ltrStyle, styles.canvas]}
      >
        <Animated.View style={[styles.image, imageStyle]}>
          <Image source={{ uri: photo.uri }} resizeMethod="scale" style={imageSize} />
        </Animated.View>
        <CropMask size={size} opening={{ x: left, y: top, w: width, h: height }} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  canvas: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: sizes.radius,
    backgroundColor: colors.outline,
  },
  image: { position: 'absolute', pointerEvents: 'none' },
});
