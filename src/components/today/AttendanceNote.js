import { useTranslation } from 'react-i18next';
import useClinicTime from '../../hooks/useClinicTime';
import { getDaySection } from '../../utils/frontDesk';
import { countMinutesSince } from '../../utils/instants';
import { ThemedText } from '../ui';

const LONG_DURATION_MINUTES = 15;
const SECTIONS_WITHOUT_NOTE = ['expected', 'missed', 'noShow'];

const formatDuration = (t, minuteCount) =>
  t(minuteCount < 60 ? 'minutes' : 'hoursAndMinutes', {
    hours: Math.floor(minuteCount / 60),
    minutes: minuteCount % 60,
  });

/** How long the patient has waited or been late at `now`, or when they arrived. */
const AttendanceNote = ({ appointment, now }) => {
  const { t } = useTranslation('frontDesk', { keyPrefix: 'day.notes' });
  const { formatInstant, formatTime } = useClinicTime();
  const section = getDaySection(appointment, now);
  if (SECTIONS_WITHOUT_NOTE.includes(section)) {
    return null;
  }

  const instant = appointment.arrivedAt ?? appointment.scheduledAt;
  const isCounting = section === 'waiting' || section === 'late';
  const minuteCount = countMinutesSince(instant, now);

  return (
    <ThemedText
      variant="small"
      weight="semibold"
      tone={
        isCounting && minuteCount >= LONG_DURATION_MINUTES
          ? 'warning'
          : 'neutral'
      }
    >
      {isCounting
        ? t(section, {
            count: minuteCount,
            duration: formatDuration(t, minuteCount),
          })
        : t(section, {
            day: formatInstant(instant, 'monthAndDay'),
            time: formatTime(instant),
          })}
    </ThemedText>
  );
};

export default AttendanceNote;
