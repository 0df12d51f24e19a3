import { useTranslation } from 'react-i18next';
import { useFormQuery } from '../../api/services/forms';
import { QueryContent } from '../../components/feedback';
import AudienceChip from '../../components/formLibrary/AudienceChip';
import FormActions from '../../components/formLibrary/FormActions';
import FormHero from '../../components/formLibrary/FormHero';
import { FORM_ICONS } from '../../components/formLibrary/formIcons';
import PatientPreview from '../../components/formLibrary/PatientPreview';
import { Screen, StackHeader } from '../../components/layout';
import { Chip, SectionTitle } from '../../components/ui';
import useClinicTime from '../../hooks/useClinicTime';

const FormDetailScreen = ({ route }) => {
  const { t } = useTranslation('forms');
  const { formatInstant } = useClinicTime();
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
            <FormHero
              icon={FORM_ICONS[formType]}
              title={form.title}
              detail={t('versionAndDate', {
                version: form.version,
                date: formatInstant(form.updatedAt, 'date'),
              })}
              chips={
                <>
                  <AudienceChip form={form} tone="surface" />
                  {formType === 'questionnaire' && (
                    <Chip
                      tone="surface"
                      label={t('questionCount', { count: form.questionCount })}
                    />
                  )}
                </>
              }
            />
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
