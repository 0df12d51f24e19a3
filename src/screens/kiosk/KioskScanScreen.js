import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import KioskHeader from '../../components/kiosk/KioskHeader';
import ResultCountdown from '../../components/kiosk/ResultCountdown';
import Scanner from '../../components/scanner/Scanner';
import ScanHint from '../../components/scanner/ScanHint';
import { Column, Divider, Icon, Row } from '../../components/ui';
import { usePlatform } from '../../platform/PlatformContext';

const renderResultFooter = ({ clearResult }) => (
  <ResultCountdown onTimeout={clearResult} />
);

const KioskScanScreen = () => {
  const { t } = useTranslation('kiosk');
  const { backButton } = usePlatform();

  // Android's Back button would close the app.
  useFocusEffect(
    useCallback(() => backButton.subscribe(() => true), [backButton]),
  );

  return (
    <Scanner
      audience="patient"
      header={<KioskHeader />}
      footer={
        <Column gap="lg">
          <Divider />
          <Row justify="center">
            <Icon name="help-circle-outline" size={24} tone="accent" />
            <ScanHint text={t('patient.help')} />
          </Row>
        </Column>
      }
      renderResultFooter={renderResultFooter}
    />
  );
};

export default KioskScanScreen;
