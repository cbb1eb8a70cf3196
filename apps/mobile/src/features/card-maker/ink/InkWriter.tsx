import Check from 'lucide-react-native/icons/check';
import Eraser from 'lucide-react-native/icons/eraser';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Undo2 from 'lucide-react-native/icons/undo-2';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CellGuide } from './CellGuide';
import { CellStrip } from './CellStrip';
import { FillSheet } from './FillSheet';
import { InkPreview } from './InkPreview';
import { type InkWritingOptions, useInkWriting } from './useInkWriting';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { InkCanvas } from '../../../components/ink/InkCanvas';
import { ProgressBar } from '../../../components/ProgressBar';
import { useLayoutSize } from '../../../components/useLayoutSize';
import { sizes, spacing } from '../../../theme';
import { ToolButton } from '../ToolButton';

interface Props extends InkWritingOptions {
  onFinish(): void;
}

const INITIAL_AREA_SIZE = { width: 288, height: 320 };
/** One line of the preview, the cell strip and the gaps between them. */
const MIN_HEIGHT_ABOVE_CANVAS = 44 + sizes.touchTarget + 2 * spacing.sm;
/** A taller area gives the preview more lines. */
const MAX_CANVAS_SHARE = 0.64;

/** One large cell at a time, under a live preview of the whole letter. */
export function InkWriter({ onFinish, ...options }: Props): ReactNode {
  const { letter, characters, cells } = options;
  const { t } = useTranslation('ink');
  const writing = useInkWriting(options);
  const { position, strokes, nextPosition, editStrokes, openCell } = writing;
  const [isGuideVisible, setIsGuideVisible] = useState(true);
  const [isFillSheetOpen, setIsFillSheetOpen] = useState(false);
  const [area, handleLayout] = useLayoutSize(INITIAL_AREA_SIZE);
  const character = characters[position];
  // The side margins keep strokes away from Android's back-gesture edges.
  const canvasSize = Math.floor(
    Math.min(
      area.width - 2 * spacing.lg,
      area.height * MAX_CANVAS_SHARE,
      area.height - MIN_HEIGHT_ABOVE_CANVAS,
    ),
  );

  function leaveCell(): void {
    writing.finishCell();
    if (nextPosition === null) onFinish();
    else openCell(nextPosition);
  }

  return (
    <View style={styles.writer}>
      <ProgressBar
        completedCount={cells.size}
        totalCount={characters.length}
        label={t('progress', { written: cells.size, total: characters.length })}
      />
      <View style={styles.area} onLayout={handleLayout}>
        <InkPreview letter={letter} cells={cells} currentCharacter={character} />
        <CellStrip characters={characters} cells={cells} position={position} onSelect={openCell} />
        <View style={styles.canvas}>
          <InkCanvas
            size={canvasSize}
            strokes={strokes}
            accessibilityLabel={t('canvas', { character: character.text })}
            onStrokeEnd={(stroke) => editStrokes((current) => [...current, stroke])}
          >
            {isGuideVisible && <CellGuide character={character.text} size={canvasSize} />}
          </InkCanvas>
        </View>
      </View>
      <View style={styles.tools}>
        <ToolButton
          icon={isGuideVisible ? Eye : EyeOff}
          label={t('guide')}
          role="switch"
          isChecked={isGuideVisible}
          onPress={() => setIsGuideVisible(!isGuideVisible)}
        />
        <ToolButton
          icon={WandSparkles}
          label={t('fill.open')}
          isHighlighted={writing.practiceFillCount > 0}
          onPress={() => setIsFillSheetOpen(true)}
        />
        <ToolButton
          icon={Undo2}
          isDirectional
          label={t('undo')}
          disabled={strokes.length === 0}
          onPress={() => editStrokes((current) => current.slice(0, -1))}
        />
        <ToolButton
          icon={Eraser}
          label={t('clear')}
          disabled={strokes.length === 0}
          onPress={() => editStrokes(() => [])}
        />
      </View>
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('previous')}
          disabled={position === 0}
          onPress={() => openCell(position - 1)}
        />
        {nextPosition === null ? (
          <Button icon={Check} label={t('finish')} onPress={leaveCell} />
        ) : (
          <Button label={t('next')} onPress={leaveCell} />
        )}
      </ButtonRow>
      {isFillSheetOpen && <FillSheet writing={writing} onClose={() => setIsFillSheetOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  writer: { flex: 1, gap: spacing.sm + 2, paddingBottom: spacing.md },
  area: { flex: 1, gap: spacing.sm },
  canvas: { alignSelf: 'center' },
  tools: { flexDirection: 'row', gap: spacing.sm },
});
