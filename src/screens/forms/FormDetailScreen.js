import { useTranslation } from 'react-i18next';
import { useFormQuery } from '../../api/services/forms';
import { QueryContent } from '../../components/feedback';
import FormActions from '../../components/formLibrary/FormActions';
import FormSummary from '../../components/formLibrary/FormSummary';
import PatientPreview from '../../components/formLibrary/PatientPreview';
import { Screen, StackHeader } from '../../components/layout';
import { Card, SectionTitle } from '../../components/ui';

const FormDetailScreen = ({ route }) => {
  const { t } = useTranslation('forms');
  const { formType, formId } = route.params;
  const query = useFormQuery(formType, formId);

  return (
    <Screen
      header={<StackHeader title={t(`${formType}.name`)} />}
      footer={
        query.data && <FormActions formType={formType} form={query.data} />
      }
      onRefresh={query.refetch}
    >
      <QueryContent query={query}>
        {form => (
          <>
            <Card variant="hero">
              <FormSummary isOnHero formType={formType} form={form} />
            </Card>
            <SectionTitle
              title={t(
                form.active ? 'preview.sectionTitle' : 'preview.retiredTitle',
              )}
            />
            <PatientPreview formType={formType} form={form} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
};

export default FormDetailScreen;
