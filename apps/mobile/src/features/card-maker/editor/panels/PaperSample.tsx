import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, ltrStyle, pastels, sizes } from '../../../../theme';
import type { CardDesign } from '../../design/cardDesign';
import { LetterPaper } from '../../renderer/LetterPaper';

interface Props extends Pick<CardDesign, 'paperId' | 'backgroundId'> {
  size: number;
}

/** These lengths are multiples of the sample's size. */
const CARD_WIDTH = 6;
const PAPER_SIDE = 2;
const PAPER_OFFSET = 0.22;
const RULE_OFFSETS = [0.22, 0.42, 0.62];

/** A magnified corner of a letter paper, so that its edge and lines are recognizable. */
export function PaperSample({ size, ...paper }: Props): ReactNode {
  return (
    <View style={[ltrStyle, styles.sample, { width: size, height: size }]}>
      <View style={{ left: PAPER_OFFSET * size, top: PAPER_OFFSET * size }}>
        <LetterPaper
          {...paper}
          width={PAPER_SIDE * size}
          height={PAPER_SIDE * size}
          cardWidth={CARD_WIDTH * size}
          lineColor={colors.text}
          ruleOffsets={paper.paperId === 'ruled' ? RULE_OFFSETS.map((offset) => offset * size) : []}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sample: { overflow: 'hidden', borderRadius: sizes.radiusSmall, backgroundColor: pastels.blue },
});
