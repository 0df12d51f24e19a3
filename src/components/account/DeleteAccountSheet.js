import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDeleteAccountMutation } from '../../api/services/auth';
import { FormErrorNotice, FormTextField, useFormSubmit } from '../form';
import { BottomSheet, Button, ReadOnlyContext, ThemedText } from '../ui';

const DeleteAccountSheet = ({ isOpen, onClose }) => {
  const { t } = useTranslation('account');
  const form = useForm({ defaultValues: { password: '' } });
  const mutation = useDeleteAccountMutation();
  const submitForm = useFormSubmit(form, mutation);

  return (
    <BottomSheet
      isOpen={isOpen}
      title={t('delete.confirmTitle')}
      onClose={onClose}
      onHidden={() => form.reset()}
      footer={
        <>
          <Button
            label={t('delete.confirm')}
            variant="danger"
            isBusy={mutation.isPending}
            onPress={submitForm}
          />
          <Button
            label={t('delete.dismiss')}
            variant="text"
            onPress={onClose}
          />
        </>
      }
    >
      <ThemedText color="textSubtle">{t('delete.confirmMessage')}</ThemedText>
      <ReadOnlyContext value={mutation.isPending}>
        <FormTextField
          form={form}
          name="password"
          isRequired
          isPassword
          label={t('auth:password')}
          autoComplete="current-password"
          returnKeyType="done"
        />
      </ReadOnlyContext>
      <FormErrorNotice form={form} />
    </BottomSheet>
  );
};

export default DeleteAccountSheet;
