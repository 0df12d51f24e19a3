import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import usePinnedBars from '../../hooks/usePinnedBars';
import { createThemedStyles, maxWidths, radii, spacing } from '../../theme';
import IconButton from './IconButton';
import Row from './Row';
import ThemedText from './ThemedText';

/** The visible part of a BottomSheet. It is as tall as its content, up to its parent's height. */
const SheetPanel = ({ title, footer, onClose, children }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bars = usePinnedBars();

  const headerBar = (
    <Row
      justify="space-between"
      style={styles.header}
      onLayout={bars.onHeaderLayout}
    >
      <ThemedText role="heading" variant="heading">
        {title}
      </ThemedText>
      <IconButton
        icon="close"
        tone="neutral"
        label={t('actions.close')}
        onPress={onClose}
      />
    </Row>
  );
  const footerBar = (
    <View style={footer && styles.footer} onLayout={bars.onFooterLayout}>
      {footer}
    </View>
  );

  return (
    <View style={styles.container} onLayout={bars.onFrameLayout}>
      <View
        onAccessibilityEscape={onClose}
        style={[
          styles.sheet,
          { paddingBottom: Math.max(insets.bottom, spacing.lg) },
        ]}
      >
        {bars.arePinned && headerBar}
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
        >
          {!bars.arePinned && headerBar}
          <View style={styles.content}>{children}</View>
          {!bars.arePinned && footerBar}
        </ScrollView>
        {bars.arePinned && footerBar}
      </View>
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: maxWidths.form,
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    backgroundColor: colors.sheetBackground,
  },
  header: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
  },
}));

export default SheetPanel;
