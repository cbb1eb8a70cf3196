import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadingView } from '../components/LoadingView';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { StateView } from '../components/StateView';
import { useCardDesign } from '../features/card-maker/design/useCardDesign';
import { useCardEditor } from '../features/card-maker/editor/useCardEditor';
import { CropEditor } from '../features/card-maker/photo/CropEditor';
import { usePhotoUri } from '../features/card-maker/photo/usePhotoUri';
import { getCardPhoto } from '../features/card-maker/renderer/cardContent';
import type { CropRectangle } from '../services/photoPicker';

export function PhotoCropScreen({ route }: StaticScreenProps<{ cardId: string }>): ReactNode {
  const { cardId } = route.params;
  const { t } = useTranslation('cardMaker');
  const navigation = useNavigation();
  const editor = useCardEditor(cardId);
  const design = useCardDesign(cardId);
  const photoUri = usePhotoUri(cardId, design);

  function confirmCrop(photoCrop: CropRectangle): void {
    editor?.setDesignFields({ photoCrop });
    navigation.goBack();
  }

  function renderContent(): ReactNode {
    if (!editor || !design || photoUri === undefined) return <LoadingView />;
    const photo = getCardPhoto(design, photoUri);
    if (!photo)
      return (
        <StateView pose="puzzled" title={t('crop.missingTitle')} message={t('photo.missing')} />
      );
    return <CropEditor photo={photo} onConfirm={confirmCrop} />;
  }

  return (
    <Screen header={<ScreenHeader leading="close" title={t('crop.title')} />} isScrollable={false}>
      {renderContent()}
    </Screen>
  );
}
