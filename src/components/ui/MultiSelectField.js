import { useTranslation } from 'react-i18next';
import useDisclosure from '../../hooks/useDisclosure';
import BottomSheet from './BottomSheet';
import Button from './Button';
import Column from './Column';
import OptionButton from './OptionButton';
import PickerField from './PickerField';

/** A SelectField for several `values`. `emptyText` shows while none is selected. */
const MultiSelectField = ({
  options,
  values,
  emptyText,
  onChange,
  ...fieldProps
}) => {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const selectedLabels = options
    .filter(({ value }) => values.includes(value))
    .map(({ label }) => label);

  const toggleValue = value =>
    onChange(
      values.includes(value)
        ? values.filter(other => other !== value)
        : [...values, value],
    );

  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={selectedLabels.join(', ') || emptyText}
        onPress={sheet.open}
      />
      <BottomSheet
        isOpen={sheet.isOpen}
        title={fieldProps.label}
        footer={<Button label={t('actions.done')} onPress={sheet.close} />}
        onClose={sheet.close}
      >
        <Column role="group" aria-label={fieldProps.label} gap="sm">
          {options.map(({ value, label, description }) => (
            <OptionButton
              key={value}
              role="checkbox"
              label={label}
              description={description}
              isSelected={values.includes(value)}
              onPress={() => toggleValue(value)}
            />
          ))}
        </Column>
      </BottomSheet>
    </>
  );
};

export default MultiSelectField;
