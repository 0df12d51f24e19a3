import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import useBookVisitAction from '../frontDesk/useBookVisitAction';
import { Button, Row } from '../ui';
import DayStepper from './DayStepper';

const DayToolbar = ({ day }) => {
  const { t } = useTranslation('frontDesk');
  const navigation = useNavigation();
  const bookAction = useBookVisitAction();

  return (
    <Row wrap align="stretch">
      <DayStepper day={day} style={styles.group} />
      <Row wrap align="stretch" style={styles.group}>
        <Button
          {...bookAction}
          label={t('day.book')}
          variant="outline"
          size="pill"
          style={styles.button}
        />
        <Button
          label={t('day.scan')}
          icon="qrcode-scan"
          size="pill"
          onPress={() => navigation.navigate('StaffScan')}
          style={styles.button}
        />
      </Row>
    </Row>
  );
};

const styles = StyleSheet.create({
  group: { flexGrow: 1, maxWidth: '100%', alignContent: 'stretch' },
  button: { flexGrow: 1, gap: spacing.field, paddingHorizontal: spacing.sm },
});

export default DayToolbar;
