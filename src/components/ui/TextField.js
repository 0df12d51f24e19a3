import { useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { spacing, textVariants, useTheme } from '../../theme';
import Column from './Column';
import Decoration from './Decoration';
import FieldLabel from './FieldLabel';
import FieldMessage from './FieldMessage';
import Icon from './Icon';
import IconButton from './IconButton';
import ReadOnlyContext from './ReadOnlyContext';
import useInputStyles from './useInputStyles';

const PASSWORD_INPUT_PROPS = { autoCapitalize: 'none', autoCorrect: false };
const MULTILINE_PADDING = 14;

/**
 * A labelled TextInput. `characterLimit` shows a counter and never cuts pasted text. `lineCount`
 * makes it multiline with that many lines visible.
 */
const TextField = ({
  label,
  isLabelHidden = false,
  isOptional = false,
  note,
  hint,
  error,
  icon,
  trailing,
  isPassword = false,
  characterLimit,
  lineCount,
  onFocus,
  onBlur,
  style,
  ...inputProps
}) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const inputStyles = useInputStyles();
  const isReadOnly = useContext(ReadOnlyContext);
  const [isFocused, setIsFocused] = useState(false);
  const [isPasswordShown, setIsPasswordShown] = useState(false);

  const counter =
    characterLimit &&
    t('field.characterCount', {
      length: inputProps.value.length,
      limit: characterLimit,
    });
  const multilineStyle = lineCount && [
    styles.multiline,
    {
      minHeight:
        lineCount * textVariants.body.lineHeight + 2 * MULTILINE_PADDING,
    },
  ];

  return (
    <Column gap="field">
      {!isLabelHidden && (
        <FieldLabel
          label={label}
          note={isOptional ? t('field.optional') : note}
          detail={counter}
        />
      )}
      <View
        style={[
          inputStyles.frame,
          isFocused && inputStyles.activeFrame,
          Boolean(error) && inputStyles.invalidFrame,
          (isPassword || trailing) && styles.frameWithButton,
        ]}
      >
        {icon && (
          <Decoration>
            <Icon name={icon} />
          </Decoration>
        )}
        <TextInput
          aria-label={label}
          editable={!isReadOnly}
          multiline={Boolean(lineCount)}
          secureTextEntry={isPassword && !isPasswordShown}
          placeholderTextColor={colors.textPlaceholder}
          {...(isPassword && PASSWORD_INPUT_PROPS)}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[inputStyles.input, multilineStyle, style]}
        />
        {isPassword && (
          <IconButton
            isPlain
            icon={isPasswordShown ? 'eye-off-outline' : 'eye-outline'}
            label={t(
              isPasswordShown ? 'field.hidePassword' : 'field.showPassword',
            )}
            onPress={() => setIsPasswordShown(!isPasswordShown)}
          />
        )}
        {trailing}
      </View>
      <FieldMessage error={error} hint={hint} />
    </Column>
  );
};

const styles = StyleSheet.create({
  frameWithButton: { paddingRight: spacing.xxs },
  multiline: {
    paddingVertical: MULTILINE_PADDING,
    lineHeight: textVariants.body.lineHeight,
    textAlignVertical: 'top',
  },
});

export default TextField;
