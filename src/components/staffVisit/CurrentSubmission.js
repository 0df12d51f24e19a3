import { useSubmissionQuery } from '../../api/services/precheckin';
import { QueryContent } from '../feedback';
import SubmissionSections from '../submission/SubmissionSections';
import { SkeletonCards } from '../ui';

const CurrentSubmission = ({ appointmentId }) => {
  const query = useSubmissionQuery({ appointmentId });
  return (
    <QueryContent query={query} skeleton={<SkeletonCards count={2} />}>
      {submission => <SubmissionSections submission={submission} />}
    </QueryContent>
  );
};

export default CurrentSubmission;
