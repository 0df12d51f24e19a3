import { useTranslation } from 'react-i18next';
import useClinicTime from '../../hooks/useClinicTime';
import { preventTimeBreak } from '../../utils/lineBreaks';
import { Button, Card, Column, Divider, KeyValueRow, ListRow } from '../ui';

const KioskCard = ({ kiosk, onRevoke }) => {
  const { t } = useTranslation('clinic', { keyPrefix: 'kiosks' });
  const { formatVisitTime } = useClinicTime();
  const name = kiosk.locationName ?? t('noLocation');

  return (
    <Card gap="xs">
      <Column>
        <ListRow
          icon="tablet"
          title={name}
          subtitle={t('startedBy', { name: kiosk.startedByName })}
        />
        <KeyValueRow
          label={t('started')}
          value={preventTimeBreak(formatVisitTime(kiosk.createdAt))}
        />
        <Divider />
        <KeyValueRow
          label={t('lastActive')}
          value={preventTimeBreak(formatVisitTime(kiosk.lastSeenAt))}
        />
      </Column>
      <Button
        label={t('revoke.open')}
        aria-label={t('revoke.openLabel', { name })}
        variant="dangerTonal"
        size="compact"
        onPress={() => onRevoke(kiosk)}
      />
    </Card>
  );
};

export default KioskCard;
