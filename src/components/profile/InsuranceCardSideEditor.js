import { useTranslation } from 'react-i18next';
import { useRemoveCardMutation } from '../../api/services/profile';
import useDisclosure from '../../hooks/useDisclosure';
import useSheetSelection from '../../hooks/useSheetSelection';
import { enqueueToast } from '../../store/toastStore';
import { Column, ConfirmSheet, FieldMessage } from '../ui';
import InsuranceCardSheet from './InsuranceCardSheet';
import InsuranceCardTile from './InsuranceCardTile';
import useCardPhotoUpload from './useCardPhotoUpload';

const InsuranceCardSideEditor = ({ side, imageId }) => {
  const { t } = useTranslation('profile');
  const removeSheet = useDisclosure();
  const { uploadPhoto, uploadMutation } = useCardPhotoUpload(side);
  const removeMutation = useRemoveCardMutation(side);
  const photoSheet = useSheetSelection(action =>
    action === 'remove' ? removeSheet.open() : uploadPhoto(action),
  );
  const { error } = uploadMutation;

  const handleRemoved = () => {
    removeSheet.close();
    uploadMutation.reset();
    enqueueToast({ message: t('card.remove.success') });
  };

  return (
    <Column>
      <Column gap="field">
        <InsuranceCardTile
          side={side}
          imageId={imageId}
          isUploading={uploadMutation.isPending}
          uploadedFraction={uploadMutation.uploadedFraction}
          onPress={photoSheet.open}
        />
        {error?.kind === 'rejected' && (
          <FieldMessage error={error.fields.file ?? error.message} />
        )}
      </Column>
      <InsuranceCardSheet
        side={side}
        imageId={imageId}
        onAction={photoSheet.select}
        {...photoSheet.sheetProps}
      />
      <ConfirmSheet
        isOpen={removeSheet.isOpen}
        isDestructive
        title={t('card.remove.title')}
        message={t('card.remove.message')}
        confirmLabel={t('common:actions.remove')}
        mutation={removeMutation}
        onConfirm={() =>
          removeMutation.mutate(undefined, { onSuccess: handleRemoved })
        }
        onClose={removeSheet.close}
      />
    </Column>
  );
};

export default InsuranceCardSideEditor;
