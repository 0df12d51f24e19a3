import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme';
import Column from './Column';
import Decoration from './Decoration';
import Icon from './Icon';
import IconTile from './IconTile';
import ThemedText from './ThemedText';
import Touchable from './Touchable';

/** `leading` replaces the `icon` tile. `trailing` replaces the chevron of a row with `onPress`. */
const ListRow = ({
  icon,
  tone,
  leading,
  overline,
  title,
  subtitle,
  trailing,
  ...containerProps
}) => {
  const isPressable = Boolean(containerProps.onPress);
  const Container = isPressable ? Touchable : View;

  return (
    <Container {...containerProps} style={styles.row}>
      <Decoration>
        {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      </Decoration>
      <Column fill>
        {Boolean(overline) && (
          <ThemedText variant="small" color="textSubtle">
            {overline}
          </ThemedText>
        )}
        <ThemedText weight="semibold">{title}</ThemedText>
        {Boolean(subtitle) && (
          <ThemedText variant="small" color="textSubtle">
            {subtitle}
          </ThemedText>
        )}
      </Column>
      {trailing ?? (isPressable && <Icon name="chevron-right" size={24} />)}
    </Container>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: 10,
  },
});

export default ListRow;
