import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import useDisclosure from '../../hooks/useDisclosure';
import { Icon, ListRow, OptionSheet } from '../ui';

/** Shows the chosen one of `options`, and opens an OptionSheet to change it. */
const ScheduleChooserRow = ({
  icon,
  label,
  placeholder,
  options,
  value,
  onChange,
}) => {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const hasOptions = options.length > 0;
  const title =
    options.find(option => option.value === value)?.label ?? placeholder;

  return (
    <>
      <ListRow
        aria-label={t('field.labelWithValue', { label, value: title })}
        icon={icon}
        tone={hasOptions ? 'accent' : 'neutral'}
        overline={label}
        title={title}
        trailing={hasOptions && <Icon name="chevron-down" size={24} />}
        disabled={!hasOptions}
        onPress={() => {
          Keyboard.dismiss();
          sheet.open();
        }}
      />
      <OptionSheet
        isOpen={sheet.isOpen}
        title={label}
        options={options}
        value={value}
        onChange={newValue => newValue !== value && onChange(newValue)}
        onClose={sheet.close}
      />
    </>
  );
};

export default ScheduleChooserRow;
