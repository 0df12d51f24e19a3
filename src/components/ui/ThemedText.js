import { StyleSheet, Text } from 'react-native';
import {
  MAX_FONT_SCALE,
  fontFamilies,
  textVariants,
  useTheme,
} from '../../theme';

// As in the systems' own text styles, large text grows less, so that a word fits on a line.
const MAX_FONT_SCALES_BY_VARIANT = {
  jumbo: 1.2,
  display: 1.4,
  title: 1.5,
  heading: 1.8,
};

/** `color` names a theme colour. `tone` overrides it with that tone's text colour. */
const ThemedText = ({
  variant = 'body',
  weight,
  color = 'textDefault',
  tone,
  align,
  style,
  ...textProps
}) => {
  const { colors, tones } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={
        MAX_FONT_SCALES_BY_VARIANT[variant] ?? MAX_FONT_SCALE
      }
      {...textProps}
      style={[
        styles.text,
        styles[variant],
        { color: tone ? tones[tone].text : colors[color], textAlign: align },
        weight && { fontFamily: fontFamilies[weight] },
        style,
      ]}
    />
  );
};

const styles = StyleSheet.create({ text: { flexShrink: 1 }, ...textVariants });

export default ThemedText;
