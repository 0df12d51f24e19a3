import { StyleSheet } from 'react-native';
import { HEADER_MAX_FONT_SCALE, sizes, spacing } from '../../theme';
import { Column, Row, ThemedText } from '../ui';

/** The large title of a tab's screen. */
const TabHeader = ({ title, subtitle, action }) => (
  <Row wrap justify="space-between" style={styles.header}>
    <Column style={styles.titles}>
      <ThemedText role="heading" variant="display">
        {title}
      </ThemedText>
      {Boolean(subtitle) && (
        <ThemedText
          variant="small"
          color="textSubtle"
          maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
        >
          {subtitle}
        </ThemedText>
      )}
    </Column>
    {action}
  </Row>
);

const styles = StyleSheet.create({
  header: { minHeight: sizes.touchTarget, alignContent: 'center' },
  titles: { flexShrink: 1, paddingLeft: spacing.xxs },
});

export default TabHeader;
