import { useTranslation } from 'react-i18next';
import useClinicTime from '../../hooks/useClinicTime';
import DetailLine from '../frontDesk/DetailLine';
import { Button, Card, Column, IconTile, Row, ThemedText } from '../ui';

const KioskCard = ({ kiosk, onRevoke }) => {
  const { t } = useTranslation('clinic', { keyPrefix: 'kiosks' });
  const { formatVisitTime } = useClinicTime();
  const name = kiosk.locationName ?? t('noLocation');

  return (
    <Card>
      <Row gap="md" align="flex-start">
        <IconTile icon="tablet" />
        <Column fill>
          <ThemedText weight="semibold">{name}</ThemedText>
          <DetailLine parts={[t('startedBy', { name: kiosk.startedByName })]} />
          <DetailLine
            parts={[t('started'), formatVisitTime(kiosk.createdAt)]}
          />
          <DetailLine
            parts={[t('lastActive'), formatVisitTime(kiosk.lastSeenAt)]}
          />
        </Column>
      </Row>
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
