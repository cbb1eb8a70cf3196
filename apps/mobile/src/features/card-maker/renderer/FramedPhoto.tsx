import type { ReactNode } from 'react';
import { Image, StyleSheet, View, type ViewStyle } from 'react-native';
import { Path } from 'react-native-svg';

import type { CardPhoto } from './cardContent';
import { createPerforatedEdge } from './edgePaths';
import { OverflowSvg } from './OverflowSvg';
import type { Size } from '../../../components/useLayoutSize';
import { ltrStyle } from '../../../theme';
import type { PhotoFrameId } from '../design/cardDesign';
import { cardPalette } from '../design/cardPalette';
import { layOutPhotoFrame } from '../photo/photoFrames';

interface Props {
  photo: CardPhoto;
  frameId: PhotoFrameId;
  longerSide: number;
  onLoad?(): void;
}

function getCornerStyle(frameId: PhotoFrameId, { width, height }: Size): ViewStyle {
  if (frameId === 'round') return { borderRadius: Math.min(width, height) / 2 };
  if (frameId !== 'arch') return {};
  const radius = Math.min(width / 2, height);
  return { borderTopLeftRadius: radius, borderTopRightRadius: radius };
}

export function FramedPhoto({ photo, frameId, longerSide, onLoad }: Props): ReactNode {
  const { opening, ...size } = layOutPhotoFrame(frameId, photo.crop, longerSide);
  const pointsPerPixel = opening.width / photo.crop.w;
  const shadowOffset = longerSide * 0.018;
  const backingStyle = [styles.layer, size, getCornerStyle(frameId, size)];
  const stampPath = frameId === 'stamp' ? createPerforatedEdge(size, longerSide / 11) : null;

  return (
    <View aria-hidden style={[ltrStyle, size]}>
      {stampPath ? (
        <OverflowSvg {...size} margin={shadowOffset}>
          <Path
            d={stampPath}
            fill={cardPalette.shadow}
            transform={`translate(${shadowOffset} ${shadowOffset})`}
          />
          <Path d={stampPath} fill={cardPalette.photoFrame} />
        </OverflowSvg>
      ) : (
        <>
          <View style={[backingStyle, styles.shadow, { left: shadowOffset, top: shadowOffset }]} />
          <View style={[backingStyle, styles.frame]} />
        </>
      )}
      <View style={[styles.layer, styles.opening, opening, getCornerStyle(frameId, opening)]}>
        <Image
          source={{ uri: photo.uri }}
          resizeMode="stretch"
          // Android fades an image in, and an export would capture it half transparent.
          fadeDuration={0}
          onLoad={onLoad}
          style={{
            position: 'absolute',
            left: -photo.crop.x * pointsPerPixel,
            top: -photo.crop.y * pointsPerPixel,
            width: photo.width * pointsPerPixel,
            height: photo.height * pointsPerPixel,
          }}
        />
      </View>
      {frameId === 'instant' && (
        <View style={[styles.tape, { top: -longerSide * 0.045, height: longerSide * 0.11 }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: 0, top: 0 },
  shadow: { backgroundColor: cardPalette.shadow },
  frame: { backgroundColor: cardPalette.photoFrame },
  opening: { overflow: 'hidden' },
  tape: {
    position: 'absolute',
    left: '28%',
    width: '44%',
    opacity: 0.85,
    backgroundColor: cardPalette.tape,
    transform: [{ rotate: '-5deg' }],
  },
});
