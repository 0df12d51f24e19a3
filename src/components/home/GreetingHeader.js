import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useUnreadCount } from '../../api/services/messages';
import { useSessionUser } from '../../store/sessionStore';
import { FIXED_SHAPE_MAX_FONT_SCALE } from '../../theme';
import { formatShortName, getInitials } from '../../utils/names';
import { Avatar, Column, IconButton, Row, ThemedText, Touchable } from '../ui';

/** Uses the device's zone, not the clinic's: the greeting is for where the patient is. */
const getDayPeriod = now => {
  const hour = new Date(now).getHours();
  if (hour < 4 || hour >= 18) {
    return 'evening';
  }
  return hour < 12 ? 'morning' : 'afternoon';
};

const GreetingHeader = ({ now, showsClinicName }) => {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const user = useSessionUser();
  const name = formatShortName(user);
  const unreadCount = useUnreadCount();

  return (
    <Row gap="md">
      <Touchable
        aria-label={t('accountLabel', { initials: getInitials(name) })}
        onPress={() => navigation.navigate('Account')}
      >
        <Avatar name={name} tone="filled" />
      </Touchable>
      <Column fill>
        <ThemedText
          role="heading"
          variant="heading"
          weight="bold"
          numberOfLines={2}
          maxFontSizeMultiplier={FIXED_SHAPE_MAX_FONT_SCALE}
        >
          {t(`greeting.${getDayPeriod(now)}`, { name: user.firstName })}
        </ThemedText>
        {showsClinicName && (
          <ThemedText
            variant="small"
            color="textSubtle"
            numberOfLines={1}
            maxFontSizeMultiplier={FIXED_SHAPE_MAX_FONT_SCALE}
          >
            {user.orgName}
          </ThemedText>
        )}
      </Column>
      <IconButton
        icon="bell-outline"
        label={t('bell', { count: unreadCount })}
        badgeCount={unreadCount}
        onPress={() => navigation.navigate('Activity')}
      />
    </Row>
  );
};

export default GreetingHeader;
