import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSaveFormMutation } from '../../api/services/forms';
import useDisclosure from '../../hooks/useDisclosure';
import useSuccessToast from '../../hooks/useSuccessToast';
import { Button, ConfirmSheet, EqualColumns } from '../ui';
import { EDITOR_ROUTES } from './editorRoutes';

/** Edit, and Retire or Restore with its confirmation. */
const FormActions = ({ formType, form }) => {
  const { t } = useTranslation('forms');
  const navigation = useNavigation();
  const showSuccessToast = useSuccessToast();
  const mutation = useSaveFormMutation(formType, form.id);
  const sheet = useDisclosure();
  const availableAction = form.active ? 'retire' : 'restore';
  // A refetch can change `form.active` while the sheet is open.
  const [sheetAction, setSheetAction] = useState(availableAction);

  const openSheet = () => {
    setSheetAction(availableAction);
    sheet.open();
  };

  const reportSuccess = () => {
    sheet.close();
    showSuccessToast(t(`${sheetAction}.success`));
  };

  const saveActiveState = () =>
    mutation.mutate(
      {
        title: form.title,
        body: form.body,
        questions: form.questions,
        active: sheetAction === 'restore',
        expectedVersion: form.version,
      },
      { onSuccess: reportSuccess },
    );

  return (
    <>
      <EqualColumns>
        <Button
          variant={form.active ? 'dangerTonal' : 'outline'}
          icon={form.active ? 'archive-outline' : 'restore'}
          label={t(`${availableAction}.action`)}
          onPress={openSheet}
        />
        <Button
          icon="pencil-outline"
          label={t('common:actions.edit')}
          onPress={() =>
            navigation.navigate(EDITOR_ROUTES[formType], { formId: form.id })
          }
        />
      </EqualColumns>
      <ConfirmSheet
        isOpen={sheet.isOpen}
        isDestructive={sheetAction === 'retire'}
        title={t(`${sheetAction}.title`)}
        message={t(`${sheetAction}.message`)}
        confirmLabel={t(`${sheetAction}.confirm`)}
        mutation={mutation}
        onConfirm={saveActiveState}
        onClose={sheet.close}
      />
    </>
  );
};

export default FormActions;
