import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import useSuccessToast from '../../hooks/useSuccessToast';
import FormScreen from './FormScreen';
import useFormSubmit from './useFormSubmit';

/** A FormScreen whose Save button runs `mutation`, then goes back and shows `successMessage`. */
const EditorScreen = ({ buildVariables, successMessage, ...screenProps }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSuccessToast = useSuccessToast();
  const submitForm = useFormSubmit(screenProps.form, screenProps.mutation, {
    buildVariables,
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
