import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  HEADER_MAX_FONT_SCALE,
  ThemeOverrideContext,
  createThemedStyles,
  radii,
  spacing,
  useTheme,
} from '../../theme';
import { Screen } from '../layout';
import { Column, IconButton, Row, ThemedText } from '../ui';
import Ticket from './Ticket';

/** The ticket of `appointment` on the brand's colour. The ticket is white in both themes. */
const TicketScreen = ({ appointment }) => {
  const { t } = useTranslation('precheckin');
  const navigation = useNavigation();
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <Screen
      width="form"
      hasDarkBackdrop
      offlineNotice={false}
      backdrop={
        <View style={styles.backdrop}>
          <View style={[styles.circle, styles.topCircle]} />
          <View style={[styles.circle, styles.bottomCircle]} />
        </View>
      }
      header={
        <Row>
          <IconButton
            icon="close"
            tone="onBrand"
            label={t('common:actions.close')}
            onPress={navigation.goBack}
          />
          <Column fill>
            <ThemedText
              maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
              role="heading"
              variant="heading"
              tone="onBrand"
              align="center"
            >
              {t('barcode.title')}
            </ThemedText>
          </Column>
          <IconButton
            icon="file-document-outline"
            tone="onBrand"
            label={t('barcode.viewSubmission')}
            onPress={() =>
              navigation.navigate('Submission', {
                appointmentId: appointment.id,
              })
            }
          />
        </Row>
      }
    >
      <ThemeOverrideContext value="light">
        <Ticket appointment={appointment} notchColor={colors.brandBackground} />
      </ThemeOverrideContext>
      {appointment.status !== 'Arrived' && (
        <ThemedText
          weight="medium"
          tone="onBrand"
          align="center"
          style={styles.instruction}
        >
          {t('barcode.instruction')}
        </ThemedText>
      )}
    </Screen>
  );
};

const useStyles = createThemedStyles(colors => ({
  backdrop: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    backgroundColor: colors.brandBackground,
  },
  circle: {
    position: 'absolute',
    width: 320,
    height: 320,
    opacity: 0.5,
    borderRadius: radii.round,
    backgroundColor: colors.brandSurface,
  },
  topCircle: { top: -110, right: -140 },
  bottomCircle: { top: '88%', left: -120 },
  instruction: { paddingTop: spacing.sm },
}));

export default TicketScreen;
