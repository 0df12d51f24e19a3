import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { useTheme } from '../../theme';

/** A decorative Material Design icon. `color` and `tone` are as in ThemedText. */
const Icon = ({ name, size = 22, color = 'textSubtle', tone }) => {
  const { colors, tones } = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={tone ? tones[tone].text : colors[color]}
    />
  );
};

export default Icon;
