import BottomSheet from './BottomSheet';
import Column from './Column';
import OptionButton from './OptionButton';

/** A sheet that picks one of `options`, each `{ value, label, description? }`. */
const OptionSheet = ({ options, value, onChange, ...sheetProps }) => (
  <BottomSheet {...sheetProps}>
    <Column role="radiogroup" aria-label={sheetProps.title} gap="sm">
      {options.map(option => (
        <OptionButton
          key={String(option.value)}
          label={option.label}
          description={option.description}
          isSelected={option.value === value}
          onPress={() => {
            sheetProps.onClose();
            onChange(option.value);
          }}
        />
      ))}
    </Column>
  </BottomSheet>
);

export default OptionSheet;
