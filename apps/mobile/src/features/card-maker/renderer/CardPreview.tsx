import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CardContent } from './cardContent';
import { CardRenderer } from './CardRenderer';
import type { Size } from '../../../components/useLayoutSize';
import { colors, sizes } from '../../../theme';
import { fitSize, FORMAT_PIXEL_SIZES } from '../design/formats';

interface Props extends Size {
  /** While undefined, a blank card is shown. */
  content: CardContent | undefined;
}

const OUTLINE_WIDTH = 1;

/** A card with a thin outline, centred in a box of width × height. Hidden from screen readers. */
export function CardPreview({ content, width, height }: Props): ReactNode {
  const cardSize = fitSize(FORMAT_PIXEL_SIZES[content?.design.format ?? 'portrait'], {
    width: width - 2 * OUTLINE_WIDTH,
    height: height - 2 * OUTLINE_WIDTH,
  });

  return (
    <View aria-hidden style={[styles.box, { width, height }]}>
      <View style={styles.outline}>
        {content ? (
          <CardRenderer content={content} width={cardSize.width} />
        ) : (
          <View style={cardSize} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  outline: {
    overflow: 'hidden',
    borderWidth: OUTLINE_WIDTH,
    borderColor: colors.outline,
    borderRadius: sizes.radiusSmall,
    backgroundColor: colors.surfaceMuted,
  },
});
