import { useTranslation } from 'react-i18next';
import {
  Column,
  EqualColumns,
  FieldMessage,
  IconButton,
  Row,
  SelectField,
  TimeField,
} from '../ui';

/** The times and location of one `interval`. `locations` are the clinic's active ones. */
const IntervalEditor = ({ interval, locations, error, onChange, onRemove }) => {
  const { t } = useTranslation('clinic', { keyPrefix: 'hours' });
  const hasOtherLocation = locations.some(
    ({ id }) => id !== interval.locationId,
  );
  const getInputProps = name => ({
    label: t(name),
    value: interval[name],
    onChange: value => onChange({ ...interval, [name]: value }),
  });

  return (
    <Column gap="sm">
      <Row align="flex-end" gap="xxs">
        <EqualColumns fill minWidth={106}>
          <TimeField {...getInputProps('startTime')} icon={null} />
          <TimeField {...getInputProps('endTime')} icon={null} />
        </EqualColumns>
        <IconButton
          isPlain
          icon="trash-can-outline"
          tone="neutral"
          label={t('remove')}
          onPress={onRemove}
        />
      </Row>
      <FieldMessage error={error} />
      {hasOtherLocation && (
        <SelectField
          {...getInputProps('locationId')}
          isLabelHidden
          options={locations.map(({ id, name }) => ({
            value: id,
            label: name,
          }))}
        />
      )}
    </Column>
  );
};

export default IntervalEditor;
