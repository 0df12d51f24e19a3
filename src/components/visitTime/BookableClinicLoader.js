import { useOrganisationQuery } from '../../api/services/organisation';
import { listBookableLocations } from '../../utils/schedule';
import { QueryContent } from '../feedback';
import useClinicSetupMessage from '../frontDesk/useClinicSetupMessage';
import { Screen, StackHeader } from '../layout';
import { StateMessage } from '../ui';

/**
 * Renders `children(organisation, data)` once `query` has data and the clinic has a provider with
 * hours. Until then it shows a screen with the loading, error or empty state.
 */
const BookableClinicLoader = ({ title, query, children }) => {
  const setupMessage = useClinicSetupMessage();
  const organisationQuery = useOrganisationQuery();
  const organisation = organisationQuery.data;

  if (
    query.data &&
    organisation &&
    listBookableLocations(organisation).length > 0
  ) {
    return children(organisation, query.data);
  }
  return (
    <Screen width="form" header={<StackHeader title={title} />}>
      <QueryContent query={query.data ? organisationQuery : query}>
        {() => <StateMessage {...setupMessage} />}
      </QueryContent>
    </Screen>
  );
};

export default BookableClinicLoader;
