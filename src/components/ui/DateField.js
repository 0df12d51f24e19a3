import { useImperativeHandle, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import useDisclosure from '../../hooks/useDisclosure';
import { usePlatform } from '../../platform/PlatformContext';
import { createThemedStyles, radii, sizes } from '../../theme';
import {
  convertToCalendarDate,
  isValidCalendarDate,
} from '../../utils/calendarDate';
import {
  isDatePartComplete,
  isOnlyYearIncomplete,
  normalizeDateInput,
  splitDateInput,
  updateDateInput,
} from '../../utils/dateInput';
import Column from './Column';
import DatePartInput from './DatePartInput';
import FieldLabel from './FieldLabel';
import FieldMessage from './FieldMessage';
import Icon from './Icon';
import Row from './Row';
import Touchable from './Touchable';

const DATE_PARTS = [
  { name: 'month', width: 60, nextName: 'day' },
  { name: 'day', width: 50, nextName: 'year' },
  { name: 'year', width: 64 },
];

/**
 * A date that is typed or picked. `value` is the text as typed: pass it through
 * `normalizeDateInput` before validating or sending it.
 */
const DateField = ({
  ref,
  label,
  isLabelHidden = false,
  value,
  onChange,
  onSubmitEditing,
  error,
  hint,
  isBirthDate = false,
  minimumDate = '1900-01-01',
}) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { DatePicker } = usePlatform();
  const picker = useDisclosure();
  const inputsRef = useRef({});
  const focusPart = name => inputsRef.current[name].focus();

  const today = convertToCalendarDate(new Date());
  const maximumDate = isBirthDate ? today : '2100-12-31';
  const typedDate = normalizeDateInput(value);
  const isPickable =
    isValidCalendarDate(typedDate) &&
    typedDate >= minimumDate &&
    typedDate <= maximumDate;
  // A real date that is refused as a birth date is out of range, usually by a mistyped year.
  const suspectPartNames =
    isOnlyYearIncomplete(value) ||
    (isBirthDate && isValidCalendarDate(typedDate))
      ? ['year']
      : DATE_PARTS.map(part => part.name);
  useImperativeHandle(ref, () => ({
    focus: () => focusPart(suspectPartNames[0]),
  }));

  const handlePartChange = ({ name, nextName }, text) => {
    onChange(updateDateInput(value, name, text));
    if (nextName && isDatePartComplete(name, text)) {
      focusPart(nextName);
    }
  };

  return (
    <Column gap="field">
      {!isLabelHidden && <FieldLabel label={label} />}
      <Row wrap align="stretch">
        {DATE_PARTS.map(part => (
          <DatePartInput
            key={part.name}
            ref={input => {
              inputsRef.current[part.name] = input;
            }}
            aria-label={t('field.labelWithValue', {
              label,
              value: t(`field.${part.name}`),
            })}
            caption={t(`field.${part.name}`)}
            width={part.width}
            isInvalid={Boolean(error) && suspectPartNames.includes(part.name)}
            autoComplete={isBirthDate ? `bday-${part.name}` : 'off'}
            returnKeyType="next"
            value={splitDateInput(value)[part.name]}
            onChangeText={text => handlePartChange(part, text)}
            onSubmitEditing={
              part.nextName ? () => focusPart(part.nextName) : onSubmitEditing
            }
          />
        ))}
        <Touchable
          aria-label={t('field.labelWithValue', {
            label,
            value: t('field.pickDate'),
          })}
          onPress={picker.open}
          style={styles.pickerButton}
        >
          <Icon name="calendar-month-outline" size={24} tone="accent" />
        </Touchable>
      </Row>
      <FieldMessage error={error} hint={hint} />
      {picker.isOpen && (
        <DatePicker
          mode="date"
          title={label}
          value={isPickable ? typedDate : today}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onSelect={date => {
            picker.close();
            onChange(date);
          }}
          onDismiss={picker.close}
        />
      )}
    </Column>
  );
};

const useStyles = createThemedStyles(colors => ({
  pickerButton: {
    width: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.controlBorderActive,
    backgroundColor: colors.accentBackground,
  },
}));

export default DateField;
