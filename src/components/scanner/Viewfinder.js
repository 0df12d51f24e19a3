import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useExternalLinks from '../../hooks/useExternalLinks';
import { usePlatform } from '../../platform/PlatformContext';
import { createThemedStyles, radii } from '../../theme';
import { StateMessage } from '../ui';
import ScanFrame from './ScanFrame';
import ScanStatus from './ScanStatus';
import useCamera from './useCamera';

/** The camera's picture and status, or the reason why there is no picture. */
const Viewfinder = ({ facing, isChecking, onCode }) => {
  const { t } = useTranslation('kiosk');
  const styles = useStyles();
  const { ScannerView } = usePlatform().codeScanner;
  const { openSettings } = useExternalLinks();
  const camera = useCamera();

  const recoveryAction = {
    undetermined: camera.requestPermission,
    denied: openSettings,
    failed: camera.restart,
  }[camera.status];

  if (recoveryAction) {
    return (
      <View style={styles.viewfinder}>
        <StateMessage
          icon="camera-off-outline"
          tone="warning"
          title={t(`camera.${camera.status}.title`)}
          message={t(`camera.${camera.status}.message`)}
          action={{
            label: t(`camera.${camera.status}.action`),
            onPress: recoveryAction,
          }}
        />
      </View>
    );
  }

  return (
    <>
      <View style={styles.viewfinder}>
        {camera.status === 'granted' && (
          <ScannerView
            isActive={camera.isActive}
            facing={facing}
            onCode={onCode}
            onError={camera.reportFailure}
            style={StyleSheet.absoluteFill}
          />
        )}
        <ScanFrame isAnimated={camera.isActive} />
      </View>
      <ScanStatus isChecking={isChecking} />
    </>
  );
};

const useStyles = createThemedStyles(colors => ({
  viewfinder: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: 200,
    overflow: 'hidden',
    borderRadius: radii.hero,
    backgroundColor: colors.cardBackground,
  },
}));

export default Viewfinder;
