import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useIsOffline } from '../../store/connectionStore';
import { useTheme } from '../../theme';
import { Icon, Row, ThemedText } from '../ui';

const READY = { name: 'ready', tone: 'accent', icon: 'circle-medium' };
const OFFLINE = { name: 'offline', tone: 'warning', icon: 'cloud-off-outline' };
const CHECKING = { name: 'checking', tone: 'accent' };

const ScanStatus = ({ isChecking }) => {
  const { t } = useTranslation('kiosk');
  const { colors } = useTheme();
  const idleStatus = useIsOffline() ? OFFLINE : READY;
  const { name, tone, icon } = isChecking ? CHECKING : idleStatus;

  return (
    <Row role="status" justify="center">
      {icon ? (
        <Icon name={icon} tone={tone} />
      ) : (
        <ActivityIndicator aria-hidden color={colors.textAccent} />
      )}
      <ThemedText variant="heading" weight="medium" tone={tone}>
        {t(`status.${name}`)}
      </ThemedText>
    </Row>
  );
};

export default ScanStatus;
