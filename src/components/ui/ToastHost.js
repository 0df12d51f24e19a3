import { useEffect, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { registerToastHost, useToastStore } from '../../store/toastStore';
import { spacing } from '../../theme';
import Toast from './Toast';

/** Shows the current toast at the top of the screen, where the keyboard cannot cover it. */
const ToastHost = () => {
  const hostId = useId();
  const insets = useSafeAreaInsets();
  const toast = useToastStore(state =>
    state.hostIds.at(-1) === hostId ? state.toast : null,
  );

  useEffect(() => registerToastHost(hostId), [hostId]);

  return (
    toast && (
      <View style={[styles.host, { top: insets.top + spacing.sm }]}>
        <Toast toast={toast} />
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
