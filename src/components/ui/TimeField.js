import useDisclosure from '../../hooks/useDisclosure';
import { usePlatform } from '../../platform/PlatformContext';
import { formatWallClockTime } from '../../utils/calendarDate';
import PickerField from './PickerField';

const INITIAL_PICKER_TIME = '09:00';

/** `value` is a wall-clock time, `HH:mm`, or ''. */
const TimeField = ({ value, onChange, ...fieldProps }) => {
  const { DatePicker } = usePlatform();
  const picker = useDisclosure();

  return (
    <>
      <PickerField
        icon="clock-outline"
        {...fieldProps}
        valueText={value && formatWallClockTime(value)}
        onPress={picker.open}
      />
      {picker.isOpen && (
        <DatePicker
          mode="time"
          title={fieldProps.label}
          value={value || INITIAL_PICKER_TIME}
          onSelect={time => {
            picker.close();
            onChange(time);
          }}
          onDismiss={picker.close}
        />
      )}
    </>
  );
};

export default TimeField;
