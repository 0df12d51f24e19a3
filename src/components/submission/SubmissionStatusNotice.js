import { useTranslation } from 'react-i18next';
import useClinicTime from '../../hooks/useClinicTime';
import { Notice } from '../ui';

const SubmissionStatusNotice = ({ submission: { submittedAt, voidedAt } }) => {
  const { t } = useTranslation('precheckin', { keyPrefix: 'submission' });
  const { formatInstant, formatVisitTime } = useClinicTime();

  return voidedAt ? (
    <Notice
      tone="warning"
      title={t('voidTitle')}
      message={t('voidMessage', { date: formatInstant(voidedAt, 'date') })}
    />
  ) : (
    <Notice
      tone="success"
      title={t('submitted')}
      message={formatVisitTime(submittedAt)}
    />
  );
};

export default SubmissionStatusNotice;
