import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import useSuccessToast from '../../hooks/useSuccessToast';
import FormScreen from './FormScreen';
import useRecordSubmit from './useRecordSubmit';

/**
 * A FormScreen whose Save button runs `mutation`, then goes back and shows `successMessage`.
 * `record` and `adapter` go to useRecordSubmit.
 */
const EditorScreen = ({ record, adapter, successMessage, ...screenProps }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSuccessToast = useSuccessToast();
  const { form, mutation } = screenProps;
  const { submitForm } = useRecordSubmit(form, mutation, {
    record,
    adapter,
    onSuccess: () => {
      showSuccessToast(successMessage);
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      {...screenProps}
      submitLabel={t('actions.save')}
      onSubmit={submitForm}
    />
  );
};

export default EditorScreen;
