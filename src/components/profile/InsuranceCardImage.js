import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { useCardImageQuery } from '../../api/services/profile';
import { createThemedStyles, radii, useTheme } from '../../theme';
import { Icon, ThemedText } from '../ui';

/** Width to height of an ISO ID-1 card. */
export const CARD_ASPECT_RATIO = 1.586;

const InsuranceCardImage = ({ imageId, onLoad, style }) => {
  const { t } = useTranslation('profile');
  const styles = useStyles();
  const { colors } = useTheme();
  const { data: uri, isPending, isError } = useCardImageQuery(imageId);

  return (
    <View style={[styles.frame, style]}>
      {isPending && (
        <ActivityIndicator
          aria-label={t('common:loading')}
          color={colors.actionFill}
        />
      )}
      {isError && !uri && (
        <>
          <Icon name="image-off-outline" />
          <ThemedText variant="small" color="textSubtle" align="center">
            {t('card.unavailable')}
          </ThemedText>
        </>
      )}
      {Boolean(uri) && (
        <Image
          accessible
          aria-label={t('card.photo')}
          source={{ uri }}
          onLoad={onLoad}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  frame: {
    width: '100%',
    aspectRatio: CARD_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.separatorLine,
    backgroundColor: colors.fieldBackground,
  },
}));

export default InsuranceCardImage;
