import { useState } from 'react';
import { BottomSheet, Button } from '../../src/components/ui';

/** The browser's own date or time input, in a sheet. */
const FakeDatePicker = ({
  mode,
  title,
  value,
  minimumDate,
  maximumDate,
  onSelect,
  onDismiss,
}) => {
  const [pickedValue, setPickedValue] = useState(value);

  return (
    <BottomSheet
      isOpen
      title={title}
      onClose={onDismiss}
      footer={
        <Button
          label="Done"
          isDisabled={!pickedValue}
          onPress={() => onSelect(pickedValue)}
        />
      }
    >
      <input
        className="date-picker"
        aria-label="Picked value"
        type={mode}
        value={pickedValue}
        min={minimumDate}
        max={maximumDate}
        onChange={event => setPickedValue(event.target.value)}
      />
    </BottomSheet>
  );
};

export default FakeDatePicker;
