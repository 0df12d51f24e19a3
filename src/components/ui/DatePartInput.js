import { useContext, useState } from 'react';
import { StyleSheet, TextInput, View, useWindowDimensions } from 'react-native';
import { spacing, textVariants } from '../../theme';
import ReadOnlyContext from './ReadOnlyContext';
import ThemedText from './ThemedText';
import useInputStyles from './useInputStyles';

/** The month, day or year box of a DateField. The input fills the box, under its caption. */
const DatePartInput = ({ caption, width, isInvalid, ...inputProps }) => {
  const inputStyles = useInputStyles();
  const { fontScale } = useWindowDimensions();
  const isReadOnly = useContext(ReadOnlyContext);
  const [isFocused, setIsFocused] = useState(false);
  const captionHeight = spacing.sm + textVariants.small.lineHeight * fontScale;

  return (
    <View
      style={[
        inputStyles.frame,
        styles.frame,
        { flexBasis: width * fontScale },
        isFocused && inputStyles.activeFrame,
        isInvalid && inputStyles.invalidFrame,
      ]}
    >
      <ThemedText
        aria-hidden
        variant="small"
        color={isInvalid ? 'textDanger' : 'textSubtle'}
        style={styles.caption}
      >
        {caption}
      </ThemedText>
      <TextInput
        inputMode="numeric"
        selectTextOnFocus
        editable={!isReadOnly}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[inputStyles.input, styles.input, { paddingTop: captionHeight }]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { flexGrow: 1, paddingHorizontal: 0 },
  caption: {
    position: 'absolute',
    top: spacing.field,
    left: 10,
    pointerEvents: 'none',
  },
  input: { width: '100%', paddingHorizontal: 10, paddingBottom: spacing.sm },
});

export default DatePartInput;
