// The system pickers work with instants. They run in UTC here, so no value passes through the
// device's time zone, whose historical offsets differ between Hermes and the system.

const parseDate = date => new Date(`${date}T12:00:00Z`);
const parseTime = time => new Date(`2000-01-01T${time}:00Z`);

/** Converts `DatePickerProps` to the library's props. */
export const buildPickerProps = ({ mode, value, minimumDate, maximumDate }) =>
  mode === 'date'
    ? {
        mode,
        timeZoneName: 'UTC',
        value: parseDate(value),
        minimumDate: parseDate(minimumDate),
        maximumDate: parseDate(maximumDate),
      }
    : { mode, timeZoneName: 'UTC', value: parseTime(value) };

/** Converts the library's `instant` to `YYYY-MM-DD` or `HH:mm`. */
export const formatPickerValue = (mode, instant) => {
  const [date, time] = instant.toISOString().split('T');
  return mode === 'date' ? date : time.slice(0, 'HH:mm'.length);
};
