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
    isLabelHidden: true,
    value: interval[name],
    onChange: value => onChange({ ...interval, [name]: value }),
  });

  return (
    <Row align="flex-start" gap="xxs">
      <Column fill gap="sm">
        <EqualColumns minWidth={130}>
          <TimeField {...getInputProps('startTime')} />
          <TimeField {...getInputProps('endTime')} />
        </EqualColumns>
        {hasOtherLocation && (
          <SelectField
            {...getInputProps('locationId')}
            options={locations.map(({ id, name }) => ({
              value: id,
              label: name,
            }))}
          />
        )}
        <FieldMessage error={error} />
      </Column>
      <IconButton
        isPlain
        icon="trash-can-outline"
        tone="neutral"
        label={t('remove')}
        onPress={onRemove}
      />
    </Row>
  );
};

export default IntervalEditor;
