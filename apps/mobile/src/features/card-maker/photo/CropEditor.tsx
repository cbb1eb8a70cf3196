import Check from 'lucide-react-native/icons/check';
import Image from 'lucide-react-native/icons/image';
import RectangleHorizontal from 'lucide-react-native/icons/rectangle-horizontal';
import RectangleVertical from 'lucide-react-native/icons/rectangle-vertical';
import Square from 'lucide-react-native/icons/square';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { CropCanvas } from './CropCanvas';
import {
  CROP_CENTER,
  CROP_SHAPES,
  type CropShape,
  getAspectRatio,
  getCenteredCrop,
  getCropShape,
  zoomCrop,
} from './cropRules';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import type { CropRectangle } from '../../../services/photoPicker';
import { spacing } from '../../../theme';
import type { CardPhoto } from '../renderer/cardContent';
import { ToolButton } from '../ToolButton';

interface Props {
  photo: CardPhoto;
  onConfirm(crop: CropRectangle): void;
}

const ZOOM_STEP = 1.25;
const SHAPE_ICONS = {
  square: Square,
  tall: RectangleVertical,
  wide: RectangleHorizontal,
  original: Image,
};

export function CropEditor({ photo, onConfirm }: Props): ReactNode {
  const { t } = useTranslation(['cardMaker', 'common']);
  const crop = useSharedValue(photo.crop);
  const [shape, setShape] = useState(getCropShape(photo.crop, photo));

  function selectShape(nextShape: CropShape): void {
    setShape(nextShape);
    crop.set(getCenteredCrop(photo, getAspectRatio(nextShape, photo)));
  }

  function zoomPhoto(factor: number): void {
    crop.set(zoomCrop(crop.get(), photo, factor, CROP_CENTER));
  }

  return (
    <View style={styles.editor}>
      <CropCanvas photo={photo} crop={crop} aspectRatio={getAspectRatio(shape, photo)} />
      <View style={styles.zoomRow}>
        <IconButton
          icon={ZoomOut}
          label={t('crop.zoomOut')}
          onPress={() => zoomPhoto(1 / ZOOM_STEP)}
        />
        <AppText
          variant="caption"
          color="textMuted"
          isCentered
          maxFontSizeMultiplier={1.3}
          style={styles.hint}
        >
          {t('crop.hint')}
        </AppText>
        <IconButton icon={ZoomIn} label={t('crop.zoomIn')} onPress={() => zoomPhoto(ZOOM_STEP)} />
      </View>
      <View role="radiogroup" style={styles.shapes}>
        {CROP_SHAPES.map((value) => (
          <ToolButton
            key={value}
            role="radio"
            icon={SHAPE_ICONS[value]}
            label={t(`crop.shapes.${value}`)}
            isChecked={value === shape}
            onPress={() => selectShape(value)}
          />
        ))}
      </View>
      <Button
        icon={Check}
        label={t('common:done')}
        onPress={() => onConfirm(crop.get())}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { flex: 1 },
  zoomRow: { flexDirection: 'row', alignItems: 'center', marginVertical: spacing.xs },
  hint: { flex: 1 },
  shapes: { flexDirection: 'row', gap: spacing.xs },
  button: { marginVertical: spacing.md },
});
