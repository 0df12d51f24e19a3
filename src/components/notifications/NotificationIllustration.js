import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import {
  boxShadows,
  createThemedStyles,
  radii,
  spacing,
  useTheme,
} from '../../theme';
import { Card, Column, IconTile, Logo, ThemedText } from '../ui';

const ARTWORK_WIDTH = 280;
const ARTWORK_HEIGHT = 240;
const LIST_ROW_OFFSETS = [172, 214];

/** A phone that receives a notification. It is a picture, so its text does not scale. */
const NotificationIllustration = () => {
  const { t } = useTranslation('notifications');
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <Card aria-hidden variant="hero" style={styles.hero}>
      <Svg width={ARTWORK_WIDTH} height={ARTWORK_HEIGHT}>
        <Rect
          x={65}
          y={38}
          width={150}
          height={260}
          rx={26}
          fill={colors.cardBackground}
          stroke={colors.actionFill}
          strokeWidth={4}
        />
        <Rect
          x={120}
          y={52}
          width={40}
          height={8}
          rx={4}
          fill={colors.accentLine}
        />
        {LIST_ROW_OFFSETS.map(y => (
          <G key={y} fill={colors.accentLine}>
            <Rect
              x={81}
              y={y}
              width={118}
              height={34}
              rx={12}
              fill={colors.accentBackground}
            />
            <Circle cx={99} cy={y + 17} r={8} />
            <Rect x={115} y={y + 13} width={66} height={8} rx={4} />
          </G>
        ))}
        <Path
          d="M20 48v16m-8 -8h16M254 192v12m-6 -6h12"
          stroke={colors.brandDecoration}
          strokeWidth={4}
          strokeLinecap="round"
        />
      </Svg>
      <Card variant="highlighted" style={styles.notification}>
        <Logo size={42} />
        <Column fill>
          <ThemedText weight="semibold" maxFontSizeMultiplier={1}>
            {t('prompt.sampleTitle')}
          </ThemedText>
          <ThemedText
            variant="small"
            color="textSubtle"
            maxFontSizeMultiplier={1}
          >
            {t('prompt.sampleMessage')}
          </ThemedText>
        </Column>
        <View style={styles.bell}>
          <IconTile isRound icon="bell-ring" tone="filled" size={48} />
        </View>
      </Card>
    </Card>
  );
};

const useStyles = createThemedStyles(colors => ({
  hero: { alignItems: 'center', padding: 0 },
  notification: {
    position: 'absolute',
    top: 88,
    width: 264,
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.md,
    boxShadow: boxShadows.floating,
  },
  bell: {
    position: 'absolute',
    top: -38,
    right: -10,
    padding: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.cardBackground,
  },
}));

export default NotificationIllustration;
