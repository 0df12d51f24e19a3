import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSessionUser } from '../../store/sessionStore';
import { HEADER_MAX_FONT_SCALE } from '../../theme';
import { Column, IconButton, Logo, Row, ThemedText } from '../ui';

const KioskHeader = () => {
  const { t } = useTranslation('kiosk');
  const navigation = useNavigation();
  const { orgName, locationName } = useSessionUser();

  return (
    <Row gap="md">
      <Logo size={40} />
      <Column fill>
        <ThemedText
          maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
          weight="semibold"
          numberOfLines={2}
        >
          {orgName}
        </ThemedText>
        {Boolean(locationName) && (
          <ThemedText
            maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
            variant="small"
            color="textSubtle"
            numberOfLines={1}
          >
            {locationName}
          </ThemedText>
        )}
      </Column>
      <IconButton
        icon="lock-outline"
        label={t('unlock.title')}
        onPress={() => navigation.navigate('KioskUnlock')}
      />
    </Row>
  );
};

export default KioskHeader;
