import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { removeUnusedPhotos } from './removeUnusedPhotos';
import { useToast } from '../../../components/ToastProvider';
import { useServices } from '../../../services/services';
import { useForegroundListener } from '../../../services/useForegroundListener';
import { usePersistence } from '../../../storage/persistenceHooks';
import { getPhotoFileName, getPhotoPath } from '../../cards/cardPhoto';
import { setPhoto } from '../design/designEdits';
import type { CardEditor } from '../editor/cardEditor';

interface PhotoPicking {
  isDenied: boolean;
  isPicking: boolean;
  /** Puts the chosen photo on the card and opens the crop screen. A cancelled pick changes nothing. */
  pickPhoto(): Promise<void>;
}

export function usePhotoPicking(
  cardId: string,
  editor: CardEditor,
  onPicked: () => void,
): PhotoPicking {
  const { t } = useTranslation('cardMaker');
  const { photoPicker, fileStorage, system } = useServices();
  const persistence = usePersistence();
  const navigation = useNavigation();
  const showToast = useToast();
  const [isDenied, setIsDenied] = useState(false);
  const [isPicking, setIsPicking] = useState(false);

  const checkPermission = useCallback(() => {
    void photoPicker.getPermission().then((status) => setIsDenied(status === 'denied'));
  }, [photoPicker]);

  useEffect(() => checkPermission(), [checkPermission]);
  useForegroundListener((isForeground) => {
    if (isForeground) checkPermission();
  });

  async function addPhoto(): Promise<void> {
    const status = await photoPicker.requestPermission();
    setIsDenied(status === 'denied');
    const photo = status === 'granted' ? await photoPicker.pickPhoto() : null;
    if (!photo) return;

    const fileName = getPhotoFileName(system.createUuid());
    await fileStorage.importFile(photo.uri, getPhotoPath(cardId, fileName));
    editor.editDesign((design) => setPhoto(design, fileName, photo));
    onPicked();
    navigation.navigate('PhotoCrop', { cardId });
    await removeUnusedPhotos(cardId, { editor, fileStorage, persistence });
  }

  async function pickPhoto(): Promise<void> {
    setIsPicking(true);
    await addPhoto().catch(() => showToast(t('photo.failed')));
    setIsPicking(false);
  }

  return { isDenied, isPicking, pickPhoto };
}
