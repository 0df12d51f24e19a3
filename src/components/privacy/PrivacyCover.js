import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { createThemedStyles, spacing } from '../../theme';
import BrandBackdrop from '../auth/BrandBackdrop';
import BrandHeader from '../auth/BrandHeader';
import { useContentInsets } from '../layout';

/** An opaque layer over its parent, with the brand above `children`. */
const PrivacyCover = ({ children }) => {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const insets = useContentInsets('form');

  return (
    <View style={styles.cover}>
      <BrandBackdrop />
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[
          styles.content,
          { paddingVertical: insets.top, paddingHorizontal: insets.horizontal },
        ]}
      >
        <BrandHeader tagline={t('tagline')} />
        {children}
      </ScrollView>
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  cover: {
    position: 'absolute',
    inset: 0,
    backgroundColor: colors.accentBackground,
  },
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.xxl },
}));

export default PrivacyCover;
