import { useQuery } from '@tanstack/react-query';
import { updateSessionUser } from '../../store/sessionStore';
import { sendRequest } from '../client';
import { PERSISTED_QUERY_OPTIONS } from '../queryClient';
import { queryKeys } from '../queryKeys';
import useApiMutation from '../useApiMutation';

/** Data: {@link import('../schema').OrganisationResponse}. */
export const useOrganisationQuery = () =>
  useQuery({
    queryKey: [...queryKeys.clinic, 'organisation'],
    queryFn: () => sendRequest({ url: '/org' }),
    ...PERSISTED_QUERY_OPTIONS,
  });

/**
 * Variables: {@link import('../schema').LinkOrganisationRequest}. `onLinked` gets the organisation,
 * also when the first link unmounts the caller.
 */
export const useLinkOrganisationMutation = ({ onLinked }) =>
  useApiMutation({
    buildRequest: data => ({ url: '/org/link', data }),
    invalidates: Object.values(queryKeys),
    onSuccess: organisation => {
      const { id: orgId, name: orgName, timezone } = organisation;
      updateSessionUser({ orgId, orgName, timezone });
      onLinked(organisation);
    },
  });
