import { useTranslation } from 'react-i18next';
import useDisclosure from '../../hooks/useDisclosure';
import { usePlatform } from '../../platform/PlatformContext';
import { createThemedStyles, radii } from '../../theme';
import { IconButton, Row } from '../ui';

const PICKER_RANGE = { minimumDate: '2000-01-01', maximumDate: '2100-12-31' };

/** `day` is the result of useSelectedDay. */
const DayStepper = ({ day, style }) => {
  const { t } = useTranslation('frontDesk', { keyPrefix: 'day' });
  const styles = useStyles();
  const { DatePicker } = usePlatform();
  const picker = useDisclosure();

  return (
    <>
      <Row gap="xxs" justify="space-between" style={[styles.stepper, style]}>
        <IconButton
          isPlain
          icon="chevron-left"
          label={t('previous')}
          onPress={() => day.shiftDate(-1)}
        />
        <IconButton
          isPlain
          icon="calendar-month-outline"
          tone="accent"
          label={t('pick')}
          onPress={picker.open}
        />
        <IconButton
          isPlain
          icon="chevron-right"
          label={t('next')}
          onPress={() => day.shiftDate(1)}
        />
      </Row>
      {picker.isOpen && (
        <DatePicker
          mode="date"
          title={t('pick')}
          value={day.date}
          {...PICKER_RANGE}
          onSelect={date => {
            picker.close();
            day.selectDate(date);
          }}
          onDismiss={picker.close}
        />
      )}
    </>
  );
};

const useStyles = createThemedStyles(colors => ({
  stepper: {
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.separatorLine,
    backgroundColor: colors.cardBackground,
  },
}));

export default DayStepper;
