import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import Column from './Column';
import FieldLabel from './FieldLabel';
import FieldMessage from './FieldMessage';
import Icon from './Icon';
import ThemedText from './ThemedText';
import Touchable from './Touchable';
import useInputStyles from './useInputStyles';

/** Looks like an input, shows `valueText`, and opens a picker through `onPress`. */
const PickerField = ({
  label,
  isLabelHidden = false,
  valueText,
  icon = 'chevron-down',
  error,
  hint,
  onPress,
}) => {
  const { t } = useTranslation();
  const inputStyles = useInputStyles();
  const shownText = valueText || t('field.choose');

  return (
    <Column gap="field">
      {!isLabelHidden && <FieldLabel label={label} />}
      <Touchable
        aria-label={t('field.labelWithValue', { label, value: shownText })}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={[inputStyles.frame, Boolean(error) && inputStyles.invalidFrame]}
      >
        <Column fill style={styles.value}>
          <ThemedText color={valueText ? 'textDefault' : 'textPlaceholder'}>
            {shownText}
          </ThemedText>
        </Column>
        {icon && <Icon name={icon} />}
      </Touchable>
      <FieldMessage error={error} hint={hint} />
    </Column>
  );
};

const styles = StyleSheet.create({ value: { paddingVertical: spacing.md } });

export default PickerField;
