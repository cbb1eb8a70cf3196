import { z } from 'zod';

import { CARD_FORMATS } from './formats';
import { isStickerId, type StickerId } from '../../../components/stickers/stickerCatalog';
import type { CardDocumentType } from '../../cards/cardDocument';
import { type BackgroundId, isBackgroundId } from '../backgrounds/backgroundCatalog';

export const FONT_IDS = ['nanum-pen', 'poor-story'] as const;
export const TEXT_COLOR_IDS = ['ink', 'brown', 'red', 'pink', 'purple', 'blue', 'green'] as const;
export const TEXT_ALIGNMENTS = ['left', 'center', 'right'] as const;
export const PAPER_IDS = ['plain', 'ruled', 'stitched', 'scalloped', 'stamp', 'none'] as const;
export const PHOTO_FRAME_IDS = ['instant', 'border', 'stamp', 'round', 'arch', 'none'] as const;

const placementSchema = z.object({
  /** The centre, as fractions of the card's width and height. */
  x: z.number(),
  y: z.number(),
  /** The longer side, as a fraction of the width of the largest 4:5 rectangle inside the card. */
  scale: z.number().positive(),
  /** Clockwise, in degrees. */
  rotation: z.number(),
});

const placedStickerSchema = placementSchema.extend({
  /** Unique within the design. */
  id: z.int(),
  stickerId: z.custom<StickerId>((value) => typeof value === 'string' && isStickerId(value)),
});

const rectangleSchema = z.object({
  x: z.number(),
  y: z.number(),
  w: z.number().positive(),
  h: z.number().positive(),
});

const cardDesignSchema = z.object({
  format: z.enum(CARD_FORMATS),
  backgroundId: z.custom<BackgroundId>(
    (value) => typeof value === 'string' && isBackgroundId(value),
  ),
  /** The sheet behind the text. */
  paperId: z.enum(PAPER_IDS),
  /** A file name in the card's directory. */
  photoUri: z.string().nullable(),
  /** The pixel size of that file. Null without a photo. */
  photoSize: z.object({ width: z.number().positive(), height: z.number().positive() }).nullable(),
  /** The visible part of that file, in pixels from its top left corner. Null without a photo. */
  photoCrop: rectangleSchema.nullable(),
  photoPlacement: placementSchema,
  photoFrameId: z.enum(PHOTO_FRAME_IDS),
  /** From back to front. */
  stickers: z.array(placedStickerSchema),
  textMode: z.enum(['font', 'ink']),
  /**
   * The centre and the sides, as fractions of the card's width and height. size is the largest text
   * size, as a fraction of the card's width: text that does not fit the box is set smaller.
   */
  textBox: rectangleSchema.extend({ size: z.number().positive() }),
  fontId: z.enum(FONT_IDS),
  textColorId: z.enum(TEXT_COLOR_IDS),
  textAlignment: z.enum(TEXT_ALIGNMENTS),
});

export type CardDesign = z.infer<typeof cardDesignSchema>;
export type Placement = z.infer<typeof placementSchema>;
export type PlacedSticker = z.infer<typeof placedStickerSchema>;
export type FontId = CardDesign['fontId'];
export type PaperId = CardDesign['paperId'];
export type PhotoFrameId = CardDesign['photoFrameId'];
export type TextAlignment = CardDesign['textAlignment'];
export type TextColorId = CardDesign['textColorId'];

export const DESIGN_DOCUMENT: CardDocumentType<CardDesign> = {
  name: 'design',
  schema: cardDesignSchema,
};
