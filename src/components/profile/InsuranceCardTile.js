import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, radii, spacing } from '../../theme';
import { Column, Icon, ProgressBar, ThemedText, Touchable } from '../ui';
import InsuranceCardImage, { CARD_ASPECT_RATIO } from './InsuranceCardImage';

/** One `side` of the card: its upload in progress, its photo, or an invitation to add one. */
const InsuranceCardTile = ({
  side,
  imageId,
  isUploading = false,
  uploadedFraction,
  onPress,
}) => {
  const { t } = useTranslation('profile');
  const styles = useStyles();
  const caption = (
    <ThemedText variant="small" weight="semibold">
      {t(`card.${side}.caption`)}
    </ThemedText>
  );

  if (isUploading) {
    const percent = Math.round(uploadedFraction * 100);
    return (
      <View style={styles.tile}>
        {caption}
        <View style={styles.placeholder}>
          <ThemedText variant="chip" tone="accent" align="center">
            {t('card.uploadedPercent', { percent })}
          </ThemedText>
          <ProgressBar
            label={t('card.uploading')}
            fraction={uploadedFraction}
          />
        </View>
      </View>
    );
  }

  return (
    <View style={styles.tile}>
      {caption}
      <Touchable
        aria-label={t(`card.${side}.${imageId ? 'view' : 'add'}`)}
        onPress={onPress}
      >
        {imageId ? (
          <InsuranceCardImage imageId={imageId} />
        ) : (
          <Column align="center" style={styles.placeholder}>
            <Icon name="camera-plus-outline" size={22} tone="accent" />
            <ThemedText variant="chip" tone="accent" align="center">
              {t(`card.${side}.add`)}
            </ThemedText>
          </Column>
        )}
      </Touchable>
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  tile: { gap: spacing.field },
  placeholder: {
    width: '100%',
    aspectRatio: CARD_ASPECT_RATIO,
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.controlBorderActive,
    backgroundColor: colors.accentBackground,
  },
}));

export default InsuranceCardTile;
