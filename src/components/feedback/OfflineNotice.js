import { useTranslation } from 'react-i18next';
import useClinicTime from '../../hooks/useClinicTime';
import { useIsOffline } from '../../store/connectionStore';
import { createThemedStyles, radii, spacing } from '../../theme';
import { Icon, Row, ThemedText } from '../ui';

const NO_BREAK_SPACE = '\u00A0';

/** Shown only while offline. `updatedAt` is the timestamp of the screen's data. */
const OfflineNotice = ({ updatedAt, detail }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatInstant, formatTime } = useClinicTime();
  const isOffline = useIsOffline();
  if (!isOffline) {
    return null;
  }

  const lastUpdate =
    updatedAt &&
    t('offline.lastUpdated', {
      day: formatInstant(updatedAt, 'monthAndDay'),
      time: formatTime(updatedAt).replaceAll(' ', NO_BREAK_SPACE),
    });

  return (
    <Row role="status" justify="center" style={styles.notice}>
      <Icon name="cloud-off-outline" size={18} tone="warning" />
      <ThemedText variant="small" tone="warning">
        <ThemedText variant="small" weight="semibold" tone="warning">
          {t('offline.title')}
        </ThemedText>{' '}
        {[detail, lastUpdate].filter(Boolean).join(' ')}
      </ThemedText>
    </Row>
  );
};

const useStyles = createThemedStyles(colors => ({
  notice: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.field,
    borderRadius: radii.control,
    backgroundColor: colors.warningBackground,
  },
}));

export default OfflineNotice;
