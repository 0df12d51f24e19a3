import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import {
  Card,
  Column,
  Icon,
  IconTile,
  Row,
  SkeletonLines,
  ThemedText,
} from '../ui';
import WidgetContent from './WidgetContent';

/** A half-width card that shows `children(data)`. It is one button, unless it holds Retry. */
const SummaryWidget = ({ icon, title, query, onPress, children }) => {
  const isPressable = !query.isLoadingError;
  return (
    <Card
      gap="sm"
      onPress={isPressable ? onPress : undefined}
      style={styles.card}
    >
      <Row justify="space-between">
        <IconTile icon={icon} size={40} />
        {isPressable && <Icon name="chevron-right" size={24} />}
      </Row>
      <Column gap="xxs">
        <ThemedText variant="heading">{title}</ThemedText>
        <WidgetContent
          query={query}
          skeleton={
            <SkeletonLines widths={['70%', '100%']} style={styles.skeleton} />
          }
        >
          {query.data && children(query.data)}
        </WidgetContent>
      </Column>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  skeleton: { paddingTop: spacing.field },
});

export default SummaryWidget;
