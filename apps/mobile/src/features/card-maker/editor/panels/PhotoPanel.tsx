import { useNavigation } from '@react-navigation/native';
import Crop from 'lucide-react-native/icons/crop';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Settings from 'lucide-react-native/icons/settings';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OptionStrip } from './OptionStrip';
import { OptionTile } from './OptionTile';
import { PanelMessage } from './PanelMessage';
import type { PanelProps } from './panelProps';
import { usePanelMetrics } from './usePanelMetrics';
import { Button } from '../../../../components/Button';
import { useConfirmation } from '../../../../components/DialogProvider';
import { TextButton } from '../../../../components/TextButton';
import { useServices } from '../../../../services/services';
import { sizes, spacing } from '../../../../theme';
import { PHOTO_FRAME_IDS } from '../../design/cardDesign';
import { usePhotoPicking } from '../../photo/usePhotoPicking';
import { usePhotoUri } from '../../photo/usePhotoUri';
import { FramedPhoto } from '../../renderer/FramedPhoto';

export function PhotoPanel({
  cardId,
  content: { design, photo },
  editor,
  editing,
}: PanelProps): ReactNode {
  const { t } = useTranslation('cardMaker');
  const { system } = useServices();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const { previewSize } = usePanelMetrics();
  const { isDenied, isPicking, pickPhoto } = usePhotoPicking(cardId, editor, () =>
    editing.selectLayer('photo'),
  );
  const isFileMissing = usePhotoUri(cardId, design) === null && design.photoUri !== null;

  /** A photo that is already on the card stays editable without the permission. */
  async function replacePhoto(): Promise<void> {
    if (!isDenied) return pickPhoto();
    const isConfirmed = await requestConfirmation({
      title: t('photo.choose'),
      message: t('photo.denied'),
      confirmLabel: t('photo.openSettings'),
    });
    if (isConfirmed) await system.openSettings();
  }

  if (!photo && isDenied) {
    return (
      <PanelMessage stickerId="mascot-puzzled" message={t('photo.denied')}>
        <Button
          variant="secondary"
          icon={Settings}
          label={t('photo.openSettings')}
          onPress={system.openSettings}
        />
      </PanelMessage>
    );
  }
  if (!photo) {
    return (
      <PanelMessage
        stickerId={isFileMissing ? 'mascot-puzzled' : 'camera'}
        message={t(isFileMissing ? 'photo.missing' : 'photo.introduction')}
      >
        <Button
          variant="secondary"
          icon={ImagePlus}
          label={t('photo.choose')}
          isBusy={isPicking}
          onPress={pickPhoto}
        />
      </PanelMessage>
    );
  }

  const actionProps = {
    variant: 'captionStrong',
    color: 'text',
    disabled: isPicking,
    style: styles.action,
  } as const;
  return (
    <>
      <View style={styles.actions}>
        <OptionStrip>
          <TextButton
            {...actionProps}
            icon={Crop}
            label={t('photo.crop')}
            onPress={() => navigation.navigate('PhotoCrop', { cardId })}
          />
          <TextButton
            {...actionProps}
            icon={ImagePlus}
            label={t('photo.replace')}
            onPress={replacePhoto}
          />
          <TextButton
            {...actionProps}
            icon={Trash2}
            label={t('photo.remove')}
            onPress={() => editing.performAction('photo', 'remove')}
          />
        </OptionStrip>
      </View>
      <OptionStrip initialIndex={PHOTO_FRAME_IDS.indexOf(design.photoFrameId)}>
        {PHOTO_FRAME_IDS.map((photoFrameId) => (
          <OptionTile
            key={photoFrameId}
            label={t(`photo.frames.${photoFrameId}`)}
            isSelected={photoFrameId === design.photoFrameId}
            onPress={() => editor.setDesignFields({ photoFrameId })}
          >
            <FramedPhoto photo={photo} frameId={photoFrameId} longerSide={previewSize} />
          </OptionTile>
        ))}
      </OptionStrip>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { height: sizes.touchTarget },
  action: { paddingHorizontal: spacing.sm },
});
