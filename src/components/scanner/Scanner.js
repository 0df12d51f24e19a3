import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { maxWidths, spacing, ThemeOverrideContext } from '../../theme';
import BrandBackdrop from '../auth/BrandBackdrop';
import { Screen } from '../layout';
import { Column, ThemedText } from '../ui';
import ArrivalMessage from './ArrivalMessage';
import ScanErrorMessage from './ScanErrorMessage';
import ScanHint from './ScanHint';
import useCodeScanning from './useCodeScanning';
import Viewfinder from './Viewfinder';

const CAMERA_BY_AUDIENCE = { patient: 'front', staff: 'back' };

/**
 * A whole screen that scans check-in barcodes. A result covers the viewfinder, and the camera
 * keeps running under it to tell whether the same code is still in view.
 *
 * @param {object} props
 * @param {'patient' | 'staff'} props.audience Who faces the screen.
 * @param {import('react').ReactNode} props.header
 * @param {import('react').ReactNode} [props.footer] Goes under the viewfinder.
 * @param {(result: { arrival?: object, clearResult: () => void }) => import('react').ReactNode} props.renderResultFooter
 */
const Scanner = ({ audience, header, footer, renderResultFooter }) => {
  const { t } = useTranslation('kiosk');
  const { scan, handleCode, clearResult } = useCodeScanning();
  const hasResult = scan.isSuccess || scan.isError;

  return (
    <Column fill>
      <ThemeOverrideContext value="dark">
        <Column fill aria-hidden={hasResult}>
          <Screen header={!hasResult && header} offlineNotice={false}>
            <Column gap="xl" style={styles.content}>
              <Column gap="sm" style={styles.instructions}>
                <ThemedText role="heading" variant="display" align="center">
                  {t(`${audience}.title`)}
                </ThemedText>
                <ScanHint text={t(`${audience}.hint`)} />
              </Column>
              <Viewfinder
                facing={CAMERA_BY_AUDIENCE[audience]}
                isChecking={scan.isPending}
                onCode={handleCode}
              />
              {footer}
            </Column>
          </Screen>
        </Column>
      </ThemeOverrideContext>
      {hasResult && (
        <View key={scan.submittedAt} style={StyleSheet.absoluteFill}>
          <Screen
            header={header}
            backdrop={<BrandBackdrop />}
            offlineNotice={false}
          >
            <Column gap="xl" style={styles.content}>
              <Column gap="xl" justify="center" style={styles.result}>
                {scan.isSuccess ? (
                  <ArrivalMessage audience={audience} arrival={scan.data} />
                ) : (
                  <ScanErrorMessage audience={audience} error={scan.error} />
                )}
              </Column>
              {renderResultFooter({ arrival: scan.data, clearResult })}
            </Column>
          </Screen>
        </View>
      )}
    </Column>
  );
};

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: maxWidths.form,
    paddingVertical: spacing.lg,
  },
  instructions: { paddingHorizontal: spacing.lg },
  result: { flexGrow: 1 },
});

export default Scanner;
