import { useTranslation } from 'react-i18next';
import useClinicTime from '../../hooks/useClinicTime';
import RankBadge from '../scheduling/RankBadge';
import { ListCard, ListRow } from '../ui';

const PreferredTimesCard = ({ slots }) => {
  const { t } = useTranslation('appointments');
  const { formatVisitTime } = useClinicTime();

  return (
    <ListCard title={t('visit.preferredTimes')}>
      {slots.map((slot, index) => (
        <ListRow
          key={slot}
          leading={<RankBadge rank={index + 1} />}
          title={formatVisitTime(slot)}
        />
      ))}
    </ListCard>
  );
};

export default PreferredTimesCard;
