import { useTranslation } from 'react-i18next';
import { FormErrorNotice, FormSubmitButton } from '../form';
import { Button, EqualColumns } from '../ui';

const ProfileSaveBar = ({ form, isSaving, onSave, onDiscard }) => {
  const { t } = useTranslation();
  return (
    <>
      <FormErrorNotice form={form} />
      <EqualColumns minWidth={80}>
        <Button
          label={t('discard.confirm')}
          variant="neutral"
          size="compact"
          onPress={onDiscard}
        />
        <FormSubmitButton
          form={form}
          label={t('actions.save')}
          size="compact"
          isBusy={isSaving}
          onPress={onSave}
        />
      </EqualColumns>
    </>
  );
};

export default ProfileSaveBar;
