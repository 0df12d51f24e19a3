import { useContext } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { PRESSED_OPACITY, sizes } from '../../theme';
import ReadOnlyContext from './ReadOnlyContext';

/** A Pressable with the app's pressed state and minimum target size. `as` replaces the Pressable. */
const Touchable = ({
  as: Component = Pressable,
  role = 'button',
  style,
  ...pressableProps
}) => {
  const isReadOnly = useContext(ReadOnlyContext);
  return (
    <Component
      role={role}
      {...pressableProps}
      {...(isReadOnly && { disabled: true })}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
};

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
  pressed: { opacity: PRESSED_OPACITY },
});

export default Touchable;
