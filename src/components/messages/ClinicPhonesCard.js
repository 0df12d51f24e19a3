import { useTranslation } from 'react-i18next';
import { useOrganisationQuery } from '../../api/services/organisation';
import useExternalLinks from '../../hooks/useExternalLinks';
import { formatPhoneNumber } from '../../utils/phoneNumber';
import { ListCard, ListRow } from '../ui';

/** Messages cannot be answered, so this offers a call to each of the clinic's locations. */
const ClinicPhonesCard = () => {
  const { t } = useTranslation('messages');
  const { callPhone } = useExternalLinks();
  const locations = useOrganisationQuery().data?.locations ?? [];

  return (
    locations.length > 0 && (
      <ListCard title={t('detail.questions')} subtitle={t('detail.noReply')}>
        {locations.map(({ id, name, phone }) => (
          <ListRow
            key={id}
            icon="phone-outline"
            title={t('detail.call', { name })}
            subtitle={formatPhoneNumber(phone)}
            onPress={() => callPhone(phone)}
          />
        ))}
      </ListCard>
    )
  );
};

export default ClinicPhonesCard;
