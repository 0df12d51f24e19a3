import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import Card from './Card';
import Divider from './Divider';
import ThemedText from './ThemedText';

/** A card of rows with dividers between them. */
const ListCard = ({ title, children }) => (
  <Card style={styles.card}>
    {Boolean(title) && (
      <ThemedText role="heading" variant="heading" style={styles.title}>
        {title}
      </ThemedText>
    )}
    {Children.toArray(children).map((child, index) => (
      <Fragment key={child.key}>
        {index > 0 && <Divider />}
        {child}
      </Fragment>
    ))}
  </Card>
);

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.xs },
  title: { paddingTop: spacing.md },
});

export default ListCard;
