import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import useAnnouncement from '../../hooks/useAnnouncement';
import { createThemedStyles, radii, spacing } from '../../theme';
import { Notice, ThemedText } from '../ui';

/** `descriptions` are the saved values that the user's edits would replace, each with its label. */
const EditConflictNotice = ({ descriptions }) => {
  const { t } = useTranslation('common', { keyPrefix: 'editConflict' });
  const styles = useStyles();
  useAnnouncement(`${t('title')}. ${t('message')} ${descriptions.join('. ')}`);

  return (
    <Notice tone="warning" title={t('title')} message={t('message')}>
      <View style={styles.values}>
        {descriptions.map(description => (
          <ThemedText
            key={description}
            selectable
            variant="small"
            weight="semibold"
          >
            {description}
          </ThemedText>
        ))}
      </View>
    </Notice>
  );
};

const useStyles = createThemedStyles(colors => ({
  values: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.cardBackground,
  },
}));

export default EditConflictNotice;
