import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { buildPickerProps, formatPickerValue } from './pickerValues';

/**
 * Uses the library's imperative API: its component resets the open dialog whenever a callback's
 * identity changes.
 *
 * @param {import('../../contracts').DatePickerProps} props
 */
const DatePicker = ({
  mode,
  value,
  minimumDate,
  maximumDate,
  onSelect,
  onDismiss,
}) => {
  const reportSelection = useEffectEvent(instant =>
    onSelect(formatPickerValue(mode, instant)),
  );
  const reportDismissal = useEffectEvent(() => onDismiss());

  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...buildPickerProps({ mode, value, minimumDate, maximumDate }),
      onValueChange: (_event, instant) => reportSelection(instant),
      onDismiss: () => reportDismissal(),
      onError: () => reportDismissal(),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
};

export default DatePicker;
