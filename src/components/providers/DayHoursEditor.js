import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { formatWeekday, suggestNextInterval } from '../../utils/weeklyHours';
import { Button, Column, Row } from '../ui';
import IntervalEditor from './IntervalEditor';

/** Edits one day's `intervals`, of which there is at least one. `onCopy` is optional. */
const DayHoursEditor = ({
  weekday,
  intervals,
  locations,
  getError,
  onChange,
  onCopy,
}) => {
  const { t } = useTranslation('clinic', { keyPrefix: 'hours' });

  return (
    <Column
      role="group"
      aria-label={formatWeekday(weekday)}
      gap="lg"
      style={styles.editor}
    >
      {intervals.map((interval, index) => (
        <IntervalEditor
          key={index}
          interval={interval}
          locations={locations}
          error={getError(interval)}
          onChange={changedInterval =>
            onChange(
              intervals.map(other =>
                other === interval ? changedInterval : other,
              ),
            )
          }
          onRemove={() =>
            onChange(intervals.filter(other => other !== interval))
          }
        />
      ))}
      <Row wrap>
        <Button
          label={t('add')}
          icon="plus"
          variant="tonal"
          size="compact"
          style={styles.button}
          onPress={() =>
            onChange([...intervals, suggestNextInterval(intervals.at(-1))])
          }
        />
        {onCopy && (
          <Button
            label={t('copy')}
            variant="tonal"
            size="compact"
            style={styles.button}
            onPress={onCopy}
          />
        )}
      </Row>
    </Column>
  );
};

const styles = StyleSheet.create({
  editor: { paddingBottom: spacing.lg },
  button: { flexGrow: 1 },
});

export default DayHoursEditor;
