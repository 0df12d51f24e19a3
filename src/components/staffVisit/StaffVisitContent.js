import { useTranslation } from 'react-i18next';
import { getMissingFormsState, isMissingForms } from '../../utils/frontDesk';
import { TwoColumns } from '../layout';
import InsuranceSection from '../submission/InsuranceSection';
import { Notice } from '../ui';
import CurrentSubmission from './CurrentSubmission';
import ProfileChangeNotice from './ProfileChangeNotice';
import RequestSection from './RequestSection';
import StaffVisitActions from './StaffVisitActions';
import StaffVisitHero from './StaffVisitHero';
import VisitFactsCard from './VisitFactsCard';
import VoidSubmissionsCard from './VoidSubmissionsCard';

/** @param {{ appointment: import('../../api/schema').StaffAppointmentDetail }} props */
const StaffVisitContent = ({ appointment }) => {
  const { t } = useTranslation('frontDesk', { keyPrefix: 'visit' });
  const { id, precheckinAt, insurance, rescheduleCount } = appointment;

  return (
    <TwoColumns
      primary={
        <>
          <StaffVisitHero appointment={appointment} />
          <RequestSection appointment={appointment} />
          <StaffVisitActions appointment={appointment} />
          <ProfileChangeNotice appointment={appointment} />
          <VisitFactsCard appointment={appointment} />
        </>
      }
      secondary={
        <>
          {precheckinAt && (
            <CurrentSubmission key={precheckinAt} appointmentId={id} />
          )}
          {isMissingForms(appointment) && (
            <Notice
              icon="clipboard-text-clock-outline"
              title={t('noSubmissionTitle')}
              message={t(`noSubmission.${getMissingFormsState(appointment)}`)}
            />
          )}
          <InsuranceSection insurance={insurance} />
          {rescheduleCount > 0 && <VoidSubmissionsCard appointmentId={id} />}
        </>
      }
    />
  );
};

export default StaffVisitContent;
