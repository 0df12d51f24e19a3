import { useTranslation } from 'react-i18next';
import { Column, FieldLabel, OptionButton } from '../ui';

/** `value` is the ID of one of `locations`, or null. */
const KioskLocationField = ({ locations, value, onChange }) => {
  const { t } = useTranslation('kiosk');
  return (
    <Column role="radiogroup" aria-label={t('start.location')} gap="sm">
      <FieldLabel label={t('start.location')} />
      {locations.map(({ id, name, addressLine }) => (
        <OptionButton
          key={id}
          label={name}
          description={addressLine}
          isSelected={id === value}
          onPress={() => onChange(id)}
        />
      ))}
    </Column>
  );
};

export default KioskLocationField;
