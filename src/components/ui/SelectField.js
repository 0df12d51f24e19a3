import useDisclosure from '../../hooks/useDisclosure';
import OptionSheet from './OptionSheet';
import PickerField from './PickerField';

/** `options` are as in OptionSheet. */
const SelectField = ({ options, value, onChange, ...fieldProps }) => {
  const sheet = useDisclosure();
  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={options.find(option => option.value === value)?.label}
        onPress={sheet.open}
      />
      <OptionSheet
        isOpen={sheet.isOpen}
        title={fieldProps.label}
        options={options}
        value={value}
        onChange={onChange}
        onClose={sheet.close}
      />
    </>
  );
};

export default SelectField;
