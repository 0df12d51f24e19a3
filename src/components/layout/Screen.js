import { useIsFocused } from '@react-navigation/native';
import { useRef } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StatusBar,
  View,
} from 'react-native';
import usePinnedBars from '../../hooks/usePinnedBars';
import { createThemedStyles, spacing, useTheme } from '../../theme';
import OfflineNotice from '../feedback/OfflineNotice';
import ReadOnlyContext from '../ui/ReadOnlyContext';
import useContentInsets from './useContentInsets';
import useFooterReveal from './useFooterReveal';
import useRefreshControl from './useRefreshControl';
import useToastOffset from './useToastOffset';

/**
 * The frame of a screen: safe areas, status bar, keyboard avoidance and the offline notice.
 * Where `header` and `footer` would leave too little room, they scroll with the content.
 *
 * @param {object} props
 * @param {import('react').ReactNode} [props.header] Stays above the content.
 * @param {import('react').ReactNode} [props.footer] Stays below the content and above the keyboard.
 * @param {import('react').ReactNode} [props.backdrop] Absolutely positioned artwork.
 * @param {boolean} [props.hasDarkBackdrop] Makes the status bar light in both themes.
 * @param {'content' | 'form'} [props.width]
 * @param {boolean} [props.isScrollable] False gives `children`, such as a PagedList, the whole area.
 * @param {boolean} [props.isSaving] `children` and `footer` accept no input, but still scroll.
 * @param {object} [props.scrollViewProps] For `ref`, `scrollEnabled` and the like.
 * @param {() => Promise<unknown>} [props.onRefresh] Enables pull to refresh.
 * @param {{ updatedAt?: number, detail?: string } | false} [props.offlineNotice] False hides it.
 */
const Screen = ({
  header,
  footer,
  backdrop,
  hasDarkBackdrop = false,
  width,
  isScrollable = true,
  isSaving = false,
  scrollViewProps,
  onRefresh,
  offlineNotice,
  children,
}) => {
  const styles = useStyles();
  const { isDark } = useTheme();
  const isFocused = useIsFocused();
  const insets = useContentInsets(width);
  const refreshControl = useRefreshControl(onRefresh);
  const bars = usePinnedBars(insets.bottom);
  const isFixed = !isScrollable && bars.arePinned;
  const ownScrollViewRef = useRef(null);
  const scrollViewRef = scrollViewProps?.ref ?? ownScrollViewRef;
  const onFooterLayout = useFooterReveal(scrollViewRef, bars, isSaving);
  useToastOffset(bars, insets);

  const gutter = { paddingHorizontal: insets.horizontal };
  const contentStyle = [
    styles.content,
    gutter,
    { paddingBottom: footer ? spacing.lg : insets.bottom },
  ];
  const listStyle = isFixed ? styles.fill : { height: bars.frameHeight };

  const headerBar = (
    <View style={[styles.header, gutter]} onLayout={bars.onHeaderLayout}>
      {header}
      {offlineNotice !== false && <OfflineNotice {...offlineNotice} />}
    </View>
  );
  const footerBar = (
    <View
      style={
        footer && [styles.footer, gutter, { paddingBottom: insets.bottom }]
      }
      onLayout={onFooterLayout}
    >
      <ReadOnlyContext value={isSaving}>{footer}</ReadOnlyContext>
    </View>
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom safe area, so that part of the padding is not needed.
      keyboardVerticalOffset={spacing.md - insets.bottom}
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      {isFocused && (
        <StatusBar
          barStyle={
            isDark || hasDarkBackdrop ? 'light-content' : 'dark-content'
          }
        />
      )}
      {backdrop}
      <View style={styles.fill} onLayout={bars.onFrameLayout}>
        {bars.arePinned && headerBar}
        {/* `children` keep this parent in every layout, so a focused field stays mounted. */}
        <ScrollView
          keyboardShouldPersistTaps="handled"
          scrollEnabled={!isFixed}
          scrollsToTop={!isFixed}
          refreshControl={refreshControl}
          {...scrollViewProps}
          ref={scrollViewRef}
          contentContainerStyle={isFixed ? styles.fill : styles.scrolled}
        >
          {!bars.arePinned && headerBar}
          <View style={isScrollable ? contentStyle : listStyle}>
            <ReadOnlyContext value={isSaving}>{children}</ReadOnlyContext>
          </View>
          {!bars.arePinned && footerBar}
        </ScrollView>
        {bars.arePinned && footerBar}
      </View>
    </KeyboardAvoidingView>
  );
};

const useStyles = createThemedStyles(colors => ({
  screen: {
    flex: 1,
    overflow: 'hidden',
    backgroundColor: colors.screenBackground,
  },
  fill: { flex: 1 },
  scrolled: { flexGrow: 1 },
  header: { gap: spacing.md, paddingBottom: spacing.sm },
  content: { flexGrow: 1, gap: spacing.md, paddingTop: spacing.xs },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.separatorLine,
    backgroundColor: colors.cardBackground,
  },
}));

export default Screen;
