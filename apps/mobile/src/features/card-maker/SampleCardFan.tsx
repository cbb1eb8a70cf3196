import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type TemplateId, TEMPLATES } from './design/templates';
import type { CardContent } from './renderer/cardContent';
import { CardPreview } from './renderer/CardPreview';
import { parseLetter } from './text/cardLetter';
import { Mascot } from '../../components/pixel/Mascot';
import { ltrStyle } from '../../theme';

function createSample(templateId: TemplateId, recipient: string, koreanText: string): CardContent {
  const letter = parseLetter({ recipient, addressTerm: 'nim', koreanText, senderName: 'Mia' });
  return { design: TEMPLATES[templateId], letter, inkCells: null, photo: null };
}

/** From back to front. Lengths are fractions of the illustration's width. */
const SAMPLES = [
  {
    content: createSample('encore', '도윤', '오늘 무대 정말\n최고였어요!\n또 만나요.'),
    left: 0.04,
    top: 0.085,
    cardWidth: 0.35,
    rotate: '-10deg',
  },
  {
    content: createSample('picnic', '새봄', '컴백 진심으로 축하드려요!\n새 노래 매일 듣고 있어요.'),
    left: 0.61,
    top: 0.085,
    cardWidth: 0.35,
    rotate: '10deg',
  },
  {
    content: createSample(
      'cake',
      '하늘',
      '생일 진심으로 축하드려요!\n좋은 음악 들려주셔서\n항상 감사해요.',
    ),
    left: 0.28,
    top: 0,
    cardWidth: 0.44,
    rotate: '0deg',
  },
];

/** Three fanned cards and the mascot. */
export function SampleCardFan({ width }: { width: number }): ReactNode {
  return (
    <View aria-hidden style={[ltrStyle, { width, height: width * 0.63 }]}>
      {SAMPLES.map(({ content, left, top, cardWidth, rotate }) => (
        <View
          key={rotate}
          style={[styles.item, { left: left * width, top: top * width, transform: [{ rotate }] }]}
        >
          <CardPreview
            content={content}
            width={cardWidth * width}
            height={cardWidth * width * 1.25}
          />
        </View>
      ))}
      <View style={[styles.item, { left: width * 0.08, bottom: 0 }]}>
        <Mascot width={width * 0.3} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { position: 'absolute' },
});
