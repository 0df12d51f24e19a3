import { useTranslation } from 'react-i18next';
import { useOrganisationQuery } from '../../api/services/organisation';
import useClinicTime from '../../hooks/useClinicTime';
import { formatAudience } from '../../utils/forms';
import DetailLine from '../frontDesk/DetailLine';
import { Chip, Column, IconTile, Row, ThemedText } from '../ui';
import { FORM_ICONS } from './formIcons';

const AUDIENCE_ICONS = {
  all: 'calendar-check-outline',
  firstVisit: 'account-plus-outline',
  providers: 'stethoscope',
};

/** The title, version and audience of a published `form`, in a list card or on a hero. */
const FormSummary = ({ formType, form, isOnHero = false }) => {
  const { t } = useTranslation('forms');
  const { formatInstant } = useClinicTime();
  const providers = useOrganisationQuery().data?.providers;
  // A consent form has no audience, because it goes to every visit.
  const { audience = 'all', providerIds } = form;
  const listTone = form.active ? 'accent' : 'neutral';
  const tone = isOnHero ? 'surface' : listTone;

  return (
    <Row align="flex-start" gap="md">
      <IconTile icon={FORM_ICONS[formType]} tone={tone} />
      <Column fill gap="sm">
        <Column>
          <ThemedText variant={isOnHero ? 'heading' : 'body'} weight="semibold">
            {form.title}
          </ThemedText>
          <DetailLine
            parts={[
              t('version', { version: form.version }),
              t('updatedOn', { date: formatInstant(form.updatedAt, 'date') }),
            ]}
          />
        </Column>
        <Row wrap gap="field">
          {form.active ? (
            <Chip
              tone={tone}
              icon={AUDIENCE_ICONS[audience]}
              label={formatAudience({ audience, providerIds }, providers)}
            />
          ) : (
            <Chip tone="warning" icon="archive-outline" label={t('retired')} />
          )}
          {formType === 'questionnaire' && (
            <Chip
              tone={isOnHero ? 'surface' : 'neutral'}
              label={t('questionCount', { count: form.questionCount })}
            />
          )}
        </Row>
      </Column>
    </Row>
  );
};

export default FormSummary;
