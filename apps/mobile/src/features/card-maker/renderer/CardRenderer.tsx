import { type ComponentType, memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CardContent } from './cardContent';
import { FramedPhoto } from './FramedPhoto';
import { type LayerViewProps, StaticLayer } from './StaticLayer';
import { TextBox } from './TextBox';
import { Sticker } from '../../../components/stickers/Sticker';
import { ltrStyle } from '../../../theme';
import { CardBackground } from '../backgrounds/CardBackground';
import { getCardHeight } from '../design/formats';
import { getLayers, type Layer } from '../design/layers';

interface Props {
  content: CardContent;
  /** In points. The height follows from the format. */
  width: number;
  /** Places each layer. The editor passes a view that follows gestures. */
  LayerView?: ComponentType<LayerViewProps>;
  /** In ink mode, fades the characters that are still to be written. */
  isUnwrittenFaint?: boolean;
  onPhotoLoad?(): void;
}

/** Draws a card at any size, for the editor, thumbnails and the export. */
export const CardRenderer = memo(function CardRenderer({
  content: { design, letter, inkCells, photo },
  width,
  LayerView = StaticLayer,
  isUnwrittenFaint = false,
  onPhotoLoad,
}: Props): ReactNode {
  const height = width * getCardHeight(design.format);

  function renderArtwork({ id, frame, stickerId }: Layer): ReactNode {
    const longerSide = Math.max(frame.width, frame.height) * width;
    if (stickerId) return <Sticker stickerId={stickerId} size={longerSide} />;
    if (id === 'photo' && photo) {
      return (
        <FramedPhoto
          photo={photo}
          frameId={design.photoFrameId}
          longerSide={longerSide}
          onLoad={onPhotoLoad}
        />
      );
    }
    return (
      <TextBox
        letter={letter}
        inkCells={inkCells}
        cardWidth={width}
        isUnwrittenFaint={isUnwrittenFaint}
        format={design.format}
        backgroundId={design.backgroundId}
        paperId={design.paperId}
        textBox={design.textBox}
        fontId={design.fontId}
        textColorId={design.textColorId}
        textAlignment={design.textAlignment}
      />
    );
  }

  return (
    <View style={[ltrStyle, styles.card, { width, height }]}>
      <CardBackground
        backgroundId={design.backgroundId}
        width={Math.ceil(width)}
        height={Math.ceil(height)}
      />
      {getLayers(design, photo !== null).map((layer) => (
        <LayerView key={layer.id} layer={layer} cardWidth={width}>
          {renderArtwork(layer)}
        </LayerView>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
});
