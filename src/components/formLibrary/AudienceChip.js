import { useTranslation } from 'react-i18next';
import { useOrganisationQuery } from '../../api/services/organisation';
import { formatAudience } from '../../utils/forms';
import { Chip } from '../ui';

const AUDIENCE_ICONS = {
  all: 'calendar-check-outline',
  firstVisit: 'account-plus-outline',
  providers: 'stethoscope',
};

/** The visits that get `form`, or "Retired". */
const AudienceChip = ({ form, tone }) => {
  const { t } = useTranslation('forms');
  const providers = useOrganisationQuery().data?.providers;
  // A consent form has no audience, because it goes to every visit.
  const { audience = 'all', providerIds } = form;

  return form.active ? (
    <Chip
      tone={tone}
      icon={AUDIENCE_ICONS[audience]}
      label={formatAudience({ audience, providerIds }, providers)}
    />
  ) : (
    <Chip tone="warning" icon="archive-outline" label={t('retired')} />
  );
};

export default AudienceChip;
