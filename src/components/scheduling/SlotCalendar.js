import { useMemo, useRef, useState } from 'react';
import useClinicTime from '../../hooks/useClinicTime';
import { groupSlotsByDate } from '../../utils/schedule';
import { Column } from '../ui';
import DayStrip from './DayStrip';
import MonthSelect from './MonthSelect';
import SlotGrid from './SlotGrid';
import SlotPickerHeader from './SlotPickerHeader';

/** The days that have `slots`, and the times of one. It opens on the first day from `initialDate`. */
const SlotCalendar = ({
  slots,
  initialDate = '',
  value,
  maxCount,
  error,
  onChange,
}) => {
  const clinicTime = useClinicTime();
  const stripRef = useRef(null);
  const [targetDate, setTargetDate] = useState(initialDate);
  const [visibleDates, setVisibleDates] = useState([]);
  const days = useMemo(
    () => groupSlotsByDate(slots, clinicTime),
    [slots, clinicTime],
  );
  const dates = days.map(day => day.date);
  const selectedDay = days.find(day => day.date >= targetDate) ?? days.at(-1);
  const isSelectionHidden =
    visibleDates.length > 0 && !visibleDates.includes(selectedDay.date);

  const scrollToDate = date => {
    setTargetDate(date);
    stripRef.current.scrollToIndex({
      index: dates.indexOf(date),
      animated: false,
    });
  };

  return (
    <Column gap="xs">
      <SlotPickerHeader
        maxCount={maxCount}
        error={error}
        action={
          <MonthSelect
            dates={dates}
            value={isSelectionHidden ? visibleDates[0] : selectedDay.date}
            onChange={scrollToDate}
          />
        }
      />
      <Column gap="lg">
        <DayStrip
          ref={stripRef}
          days={days}
          selectedDay={selectedDay}
          chosenSlots={value}
          onSelectDate={setTargetDate}
          onVisibleDatesChange={setVisibleDates}
        />
        <SlotGrid
          day={selectedDay}
          value={value}
          maxCount={maxCount}
          onChange={onChange}
        />
      </Column>
    </Column>
  );
};

export default SlotCalendar;
