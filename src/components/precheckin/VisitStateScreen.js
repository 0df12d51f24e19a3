import { QueryContent } from '../feedback';
import { Screen, StackHeader } from '../layout';
import { SkeletonCards } from '../ui';
import VisitStateMessage from './VisitStateMessage';

/** Stands in for the wizard or the barcode while the visit is not loaded or does not allow it. */
const VisitStateScreen = ({ title, appointmentQuery }) => (
  <Screen width="form" header={<StackHeader title={title} />}>
    {/* Until the first response, the data is a cached copy that may be out of date. */}
    {appointmentQuery.isLoading ? (
      <SkeletonCards />
    ) : (
      <QueryContent query={appointmentQuery}>
        {appointment => <VisitStateMessage appointment={appointment} />}
      </QueryContent>
    )}
  </Screen>
);

export default VisitStateScreen;
