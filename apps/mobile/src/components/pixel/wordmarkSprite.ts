import type { Sprite } from './sprite';
import { colors } from '../../theme/colors';

export const WORDMARK_SPRITE: Sprite = {
  palette: { K: colors.text },
  rows: [
    'KKKKKK............KK..........KK...',
    '..KK....KK........KK..........KK...',
    '..KK...KKKK..KKK..KKKK...KKK..KK.KK',
    '..KK....KK..KK.KK.KK.KK....KK.KK.KK',
    '..KK....KK..KK.KK.KK.KK..KKKK.KKKK.',
    '..KK....KK..KK.KK.KK.KK.KK.KK.KKK..',
    '..KK....KK..KK.KK.KK.KK.KK.KK.KKKK.',
    '..KK....KK..KK.KK.KK.KK.KK.KK.KK.KK',
    '..KK.....KK..KKK..KKKK...KKKK.KK.KK',
  ],
};
