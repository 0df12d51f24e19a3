import { useEffect, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useTimeout from '../../hooks/useTimeout';
import {
  dismissToast,
  registerToastHost,
  useToastStore,
} from '../../store/toastStore';
import { spacing } from '../../theme';
import Toast from './Toast';

const DEFAULT_DURATION_MS = 4500;

const getDurationMs = ({ durationMs, action }) =>
  durationMs ?? (action ? null : DEFAULT_DURATION_MS);

/** Shows the current toast above the screen's bottom bars, or with `isAtTop` under the status bar. */
const ToastHost = ({ isAtTop = false }) => {
  const hostId = useId();
  const insets = useSafeAreaInsets();
  const toast = useToastStore(state => state.toast);
  const isTopHost = useToastStore(state => state.hostIds.at(-1) === hostId);
  const bottomOffset = useToastStore(state => state.bottomOffset);
  const position = isAtTop
    ? { top: insets.top + spacing.sm }
    : { bottom: bottomOffset + spacing.sm };

  useEffect(() => registerToastHost(hostId), [hostId]);
  // A covered host keeps its timer, so opening a sheet does not extend the toast.
  useTimeout(dismissToast, toast && getDurationMs(toast), toast);

  return (
    isTopHost &&
    toast && (
      <View style={[styles.host, position]}>
        {/* The key makes a repeated message fade in and be announced again. */}
        <Toast key={toast.id} toast={toast} />
      </View>
    )
  );
};

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
});

export default ToastHost;
