import { useTranslation } from 'react-i18next';
import { formatAddress } from '../../utils/address';
import { formatCalendarDate } from '../../utils/calendarDate';
import { formatFullName } from '../../utils/names';
import { formatPhoneNumber } from '../../utils/phoneNumber';
import { KeyValueRow, ListCard } from '../ui';
import InsuranceSection from './InsuranceSection';
import useProfileRows from './useProfileRows';

/** The read-only Details and Insurance cards. `renderAction` gets the title of each. */
const ProfileSections = ({ profile, renderAction }) => {
  const { t } = useTranslation('precheckin');
  const detailsTitle = t('submission.details');
  const renderRows = useProfileRows();

  return (
    <>
      <ListCard title={detailsTitle} action={renderAction?.(detailsTitle)}>
        <KeyValueRow
          label={t('profile:sections.name')}
          value={formatFullName(profile)}
        />
        {renderRows({
          dob: formatCalendarDate(profile.dob),
          address: formatAddress(profile).replace('\n', ', '),
          email: profile.email,
          phone: formatPhoneNumber(profile.phone),
        })}
      </ListCard>
      <InsuranceSection insurance={profile} renderAction={renderAction} />
    </>
  );
};

export default ProfileSections;
