import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSaveFormMutation } from '../../api/services/forms';
import useExpectedVersion from '../../hooks/useExpectedVersion';
import useSuccessToast from '../../hooks/useSuccessToast';

/** What an editor needs to publish the next version of `publishedForm`, or a new form without it. */
const usePublisher = (formType, publishedForm) => {
  const { t } = useTranslation('forms');
  const navigation = useNavigation();
  const showSuccessToast = useSuccessToast();
  const mutation = useSaveFormMutation(formType, publishedForm?.id);
  const getExpectedVersion = useExpectedVersion(publishedForm, mutation);

  const describeResult = ({ active, version }, { expectedVersion }) => {
    if (!active) {
      return t('publish.savedRetired');
    }
    return version === expectedVersion
      ? t('publish.saved', { version })
      : t('publish.published', { version });
  };

  const closeEditor = (form, request) => {
    showSuccessToast(describeResult(form, request));
    if (publishedForm) {
      navigation.popTo('FormDetail', { formType, formId: form.id });
    } else {
      navigation.popToTop();
    }
  };

  return {
    formType,
    publishedForm,
    mutation,
    buildVariables: fields => ({
      ...fields,
      expectedVersion: getExpectedVersion(),
    }),
    onSuccess: closeEditor,
  };
};

export default usePublisher;
