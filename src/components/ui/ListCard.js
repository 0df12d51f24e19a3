import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import Card from './Card';
import Column from './Column';
import Divider from './Divider';
import Row from './Row';
import ThemedText from './ThemedText';

/** A card of rows with dividers between them. `action` stands beside the title. */
const ListCard = ({ title, subtitle, action, children }) => (
  <Card style={styles.card}>
    {Boolean(title) && (
      <Row align="flex-start">
        <Column fill style={styles.titles}>
          <ThemedText role="heading" variant="heading">
            {title}
          </ThemedText>
          {Boolean(subtitle) && (
            <ThemedText variant="small" color="textSubtle">
              {subtitle}
            </ThemedText>
          )}
        </Column>
        {action}
      </Row>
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
  titles: { paddingTop: spacing.md },
});

export default ListCard;
