import { StyleSheet, View } from 'react-native';
import { useLockStore } from '../../store/lockStore';
import PrivacyCover from './PrivacyCover';
import UnlockCard from './UnlockCard';

/** Covers `children` in the app switcher and while the app is locked. They stay mounted. */
const PrivacyGuard = ({ children }) => {
  const isLocked = useLockStore(state => state.isLocked);
  const isAppActive = useLockStore(state => state.isAppActive);

  return (
    <>
      {/* Without `collapsable`, a change of `aria-hidden` would reparent the native views. */}
      <View collapsable={false} aria-hidden={isLocked} style={styles.content}>
        {children}
      </View>
      {(isLocked || !isAppActive) && (
        <PrivacyCover>{isLocked && <UnlockCard />}</PrivacyCover>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  content: { flex: 1, pointerEvents: 'box-none' },
});

export default PrivacyGuard;
