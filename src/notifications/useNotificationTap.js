import { useNavigation } from '@react-navigation/native';
import { useIsRestoring, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useMarkMessageReadMutation } from '../api/services/messages';
import { fetchTapSubject } from '../api/services/notificationTaps';
import { useLockStore } from '../store/lockStore';
import {
  setPendingTap,
  useNotificationTapStore,
} from '../store/notificationTapStore';
import { buildTapAction, getTapDestination } from './tapDestination';

/** Opens the screen of the notification that the patient tapped, once the app is unlocked. */
const useNotificationTap = () => {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const markReadMutation = useMarkMessageReadMutation();
  const tap = useNotificationTapStore(state => state.tap);
  const isCacheRestoring = useIsRestoring();
  const isLocked = useLockStore(state => state.isLocked);

  const openTap = useEffectEvent(({ message, messageError, appointment }) => {
    // The session has expired, so the tap stays pending until the next sign-in.
    if (messageError?.status === 401) {
      return;
    }
    setPendingTap(null);
    // The message belongs to another user.
    if (messageError?.status === 404) {
      return;
    }
    const destination = getTapDestination(tap, appointment);
    navigation.dispatch(({ routes, index }) =>
      buildTapAction(destination, routes[index]),
    );
    // A push holds no staff-written text, so that stays unread until a screen shows it.
    const showsText = Boolean(destination.params.messageId);
    if (message && (showsText || message.kind !== 'general')) {
      markReadMutation.mutate(tap.messageId);
    }
  });

  useEffect(() => {
    if (!tap || isCacheRestoring || isLocked) {
      return undefined;
    }
    let isCurrent = true;
    fetchTapSubject(queryClient, tap).then(
      subject => isCurrent && openTap(subject),
    );
    return () => {
      isCurrent = false;
    };
  }, [tap, isCacheRestoring, isLocked, queryClient]);
};

export default useNotificationTap;
