import { useTranslation } from 'react-i18next';
import { useUploadCardMutation } from '../../api/services/profile';
import useExternalLinks from '../../hooks/useExternalLinks';
import useSuccessToast from '../../hooks/useSuccessToast';
import { usePlatform } from '../../platform/PlatformContext';
import { runSystemDialog } from '../../store/lockStore';
import { enqueueToast } from '../../store/toastStore';

/** `uploadPhoto(source)` opens the 'camera' or the 'library', and uploads the photo as `side`. */
const useCardPhotoUpload = side => {
  const { t } = useTranslation('profile');
  const { photoPicker } = usePlatform();
  const showSuccessToast = useSuccessToast();
  const { openSettings } = useExternalLinks();
  const uploadMutation = useUploadCardMutation(side);

  const reportPickerError = (error, source) =>
    enqueueToast(
      error.code === 'permission'
        ? {
            message: t(`card.denied.${source}`),
            icon: 'camera-off-outline',
            action: {
              label: t('common:actions.openSettings'),
              onPress: openSettings,
            },
          }
        : { message: t(`card.failed.${source}`), icon: 'alert-circle-outline' },
    );

  const uploadPhoto = async source => {
    try {
      const photo = await runSystemDialog(() => photoPicker.pickPhoto(source));
      if (photo) {
        uploadMutation.mutate(photo.file, {
          onSuccess: () => showSuccessToast(t(`card.${side}.saved`)),
        });
      }
    } catch (error) {
      reportPickerError(error, source);
    }
  };

  return { uploadPhoto, uploadMutation };
};

export default useCardPhotoUpload;
