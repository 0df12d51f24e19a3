import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useTheme } from '../../theme';
import useScannableDisplay from './useScannableDisplay';

// A 32-character token at error correction level Q is a code of 29 modules a side.
const MODULE_COUNT = 29;
const QUIET_ZONE_MODULE_COUNT = 4;
/** A whole number of dp keeps the edges sharp, and 7 still fits a screen that is 320 wide. */
const MODULE_SIZE = 7;
const QR_CODE_SIZE = (MODULE_COUNT + 2 * QUIET_ZONE_MODULE_COUNT) * MODULE_SIZE;

const CheckinQrCode = ({ token }) => {
  const { t } = useTranslation('precheckin');
  const { colors } = useTheme();
  useScannableDisplay();

  return (
    <View
      accessible
      role="img"
      aria-label={t('barcode.imageLabel')}
      accessibilityIgnoresInvertColors
      testID="checkin-barcode"
    >
      <QRCode
        value={token}
        ecl="Q"
        size={QR_CODE_SIZE}
        // The library draws the modules across `size`, adds `quietZone`, and scales both to fit.
        quietZone={(QR_CODE_SIZE / MODULE_COUNT) * QUIET_ZONE_MODULE_COUNT}
        color={colors.barcodeForeground}
        backgroundColor={colors.barcodeBackground}
      />
    </View>
  );
};

export default CheckinQrCode;
