import { useTranslation } from 'react-i18next';
import { StackHeader } from '../../components/layout';
import Scanner from '../../components/scanner/Scanner';
import { Button, Column } from '../../components/ui';

const StaffScanScreen = ({ navigation }) => {
  const { t } = useTranslation('kiosk');

  const openVisit = ({ appointmentId }) =>
    navigation.navigate('StaffVisit', { appointmentId });

  const renderResultFooter = ({ arrival, clearResult }) => (
    <Column gap="sm">
      {arrival && (
        <Button
          label={t('staff.openVisit')}
          variant="outline"
          onPress={() => openVisit(arrival)}
        />
      )}
      <Button
        label={t(arrival ? 'staff.scanNext' : 'staff.scanAgain')}
        icon="qrcode-scan"
        onPress={clearResult}
      />
    </Column>
  );

  return (
    <Scanner
      audience="staff"
      header={<StackHeader title={t('staff.header')} />}
      renderResultFooter={renderResultFooter}
    />
  );
};

export default StaffScanScreen;
