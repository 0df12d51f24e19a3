import { useTranslation } from 'react-i18next';
import { useFormQuery } from '../../api/services/forms';
import PatientPreview from '../../components/formLibrary/PatientPreview';
import { Screen, StackHeader } from '../../components/layout';
import { Notice, ThemedText } from '../../components/ui';

const FormPreviewScreen = ({ route }) => {
  const { t } = useTranslation('forms');
  const { formType, form: initialForm } = route.params;
  // After a version conflict, the screen can open before the newer version has loaded.
  const form = useFormQuery(formType, initialForm.id).data ?? initialForm;
  const title = form.title.trim() || t('untitled');

  return (
    <Screen
      width="form"
      header={
        <StackHeader
          title={
            form.version
              ? t('preview.publishedTitle', { version: form.version })
              : t('preview.action')
          }
        />
      }
    >
      <Notice icon="eye-outline" message={t(`${formType}.previewHint`)} />
      {formType === 'questionnaire' && (
        <ThemedText role="heading" variant="title">
          {title}
        </ThemedText>
      )}
      <PatientPreview formType={formType} form={{ ...form, title }} />
    </Screen>
  );
};

export default FormPreviewScreen;
