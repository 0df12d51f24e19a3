import { useEffect } from 'react';
import { useSessionUserQuery } from '../api/services/auth';
import { updateSessionUser } from '../store/sessionStore';

/** Keeps the stored user current after a change on another device, such as a corrected name. */
const useSessionUserSync = () => {
  const { data: user } = useSessionUserQuery();

  useEffect(() => {
    if (user) {
      updateSessionUser(user);
    }
  }, [user]);
};

export default useSessionUserSync;
