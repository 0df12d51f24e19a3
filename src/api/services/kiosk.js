import { useMutation } from '@tanstack/react-query';
import i18next from '../../i18n';
import { usePlatform } from '../../platform/PlatformContext';
import { startSession } from '../../session/lifecycle';
import { getSession } from '../../store/sessionStore';
import { sendRequest } from '../client';
import { ApiError } from '../errors';
import { revokeToken } from './auth';

/** @param {import('../schema').KioskSessionResponse} kioskSession */
const buildKioskUser = ({ organisation, location }) => ({
  id: 'kiosk',
  role: 'kiosk',
  orgId: organisation.id,
  orgName: organisation.name,
  timezone: organisation.timezone,
  locationName: location?.name,
});

/**
 * Replaces the staff session with a scan-only one. The request revokes the staff token, so a
 * concurrent refetch can end that session first, and useApiMutation would drop the response.
 * Variables: {@link import('../schema').StartKioskRequest}.
 */
export const useStartKioskMutation = () => {
  const platform = usePlatform();
  return useMutation({
    mutationFn: data =>
      sendRequest({ method: 'POST', url: '/auth/kiosk', data }),
    onSuccess: kioskSession =>
      startSession(platform, {
        token: kioskSession.token,
        user: buildKioskUser(kioskSession),
      }),
  });
};

const signInAsClinicStaff = async credentials => {
  const kioskSession = getSession();
  const session = await sendRequest({
    method: 'POST',
    url: '/auth/signin',
    data: credentials,
    // With the kiosk's token, the 401 for a wrong password would end the kiosk's session.
    token: null,
  });
  const { role, orgId } = session.user;
  if (role !== 'staff' || orgId !== kioskSession.user.orgId) {
    revokeToken(session.token);
    throw new ApiError('rejected', {
      message: i18next.t('kiosk:unlock.staffOnly'),
    });
  }
  revokeToken(kioskSession.token);
  return session;
};

/** Variables: {@link import('../schema').SignInRequest} of a staff member of the kiosk's clinic. */
export const useEndKioskMutation = () => {
  const platform = usePlatform();
  return useMutation({
    mutationFn: signInAsClinicStaff,
    onSuccess: session => startSession(platform, session),
  });
};
