import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { HEADER_MAX_FONT_SCALE, sizes } from '../../theme';
import { Column, IconButton, Row, ThemedText } from '../ui';

/** Back, a centred title and an optional `action`. `onBack` replaces going back one screen. */
const StackHeader = ({ title, subtitle, action, onBack }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Row>
      <IconButton
        icon="arrow-left"
        label={t('actions.back')}
        onPress={onBack ?? navigation.goBack}
      />
      <Column fill>
        <ThemedText
          maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
          role="heading"
          variant="heading"
          align="center"
          numberOfLines={2}
        >
          {title}
        </ThemedText>
        {Boolean(subtitle) && (
          <ThemedText
            maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
            variant="small"
            color="textSubtle"
            align="center"
            numberOfLines={1}
          >
            {subtitle}
          </ThemedText>
        )}
      </Column>
      <View style={styles.action}>{action}</View>
    </Row>
  );
};

const styles = StyleSheet.create({ action: { minWidth: sizes.touchTarget } });

export default StackHeader;
