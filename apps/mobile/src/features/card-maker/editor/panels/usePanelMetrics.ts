import { useWindowDimensions } from 'react-native';

import type { TextVariant } from '../../../../theme';

interface PanelMetrics {
  /** A short screen has one row of swatches, which leaves more height to the card. */
  rowCount: number;
  optionsHeight: number;
  swatchSize: number;
  /** The height of the picture in an OptionTile. */
  previewSize: number;
  iconSize: number;
  messageVariant: TextVariant;
}

const MIN_REGULAR_WINDOW_HEIGHT = 740;
const COMPACT_METRICS: PanelMetrics = {
  rowCount: 1,
  optionsHeight: 62,
  swatchSize: 56,
  previewSize: 32,
  iconSize: 28,
  messageVariant: 'label',
};
const REGULAR_METRICS: PanelMetrics = {
  rowCount: 2,
  optionsHeight: 112,
  swatchSize: 56,
  previewSize: 64,
  iconSize: 40,
  messageVariant: 'caption',
};

export function usePanelMetrics(): PanelMetrics {
  return useWindowDimensions().height < MIN_REGULAR_WINDOW_HEIGHT
    ? COMPACT_METRICS
    : REGULAR_METRICS;
}
