import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BottomSheet, Button } from '../../../components/ui';
import { useTheme } from '../../../theme';
import { buildPickerProps, formatPickerValue } from './pickerValues';

/** @param {import('../../contracts').DatePickerProps} props */
const DatePicker = ({
  mode,
  title,
  value,
  minimumDate,
  maximumDate,
  onSelect,
  onDismiss,
}) => {
  const { t } = useTranslation();
  const theme = useTheme();
  const [selectedValue, setSelectedValue] = useState(value);
  // The result is reported after the closing animation, because the caller then unmounts this.
  const [status, setStatus] = useState('open');

  return (
    <BottomSheet
      isOpen={status === 'open'}
      title={title}
      onClose={() => setStatus('dismissed')}
      onHidden={() =>
        status === 'confirmed' ? onSelect(selectedValue) : onDismiss()
      }
      footer={
        <Button
          label={t('actions.done')}
          onPress={() => setStatus('confirmed')}
        />
      }
    >
      <DateTimePicker
        {...buildPickerProps({
          mode,
          value: selectedValue,
          minimumDate,
          maximumDate,
        })}
        display="spinner"
        themeVariant={theme.name}
        onValueChange={(_event, instant) =>
          setSelectedValue(formatPickerValue(mode, instant))
        }
        style={styles.picker}
      />
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});

export default DatePicker;
