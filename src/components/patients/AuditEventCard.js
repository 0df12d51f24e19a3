import { useTranslation } from 'react-i18next';
import useClinicTime from '../../hooks/useClinicTime';
import { ListCard, ListRow } from '../ui';

const APPEARANCES_BY_ACTION = {
  viewed: { icon: 'eye-outline', tone: 'neutral' },
  created: { icon: 'plus', tone: 'success' },
  changed: { icon: 'pencil-outline', tone: 'warning' },
  deleted: { icon: 'trash-can-outline', tone: 'danger' },
  exported: { icon: 'export-variant', tone: 'accent' },
  linked: { icon: 'link-variant', tone: 'accent' },
  redeemed: { icon: 'key-outline', tone: 'accent' },
  merged: { icon: 'call-merge', tone: 'accent' },
};

/** `event` is a result of mergeRepeatedViews. */
const AuditEventCard = ({ event }) => {
  const { t } = useTranslation('patients', { keyPrefix: 'auditLog' });
  const { formatVisitTime } = useClinicTime();
  const { action, resource, actorName, actorRole } = event;

  return (
    <ListCard>
      <ListRow
        accessible
        {...APPEARANCES_BY_ACTION[action]}
        overline={t('time', {
          time: formatVisitTime(event.occurredAt),
          count: event.repeatCount,
        })}
        title={t(`events.${resource}.${action}`)}
        subtitle={t(`actors.${actorRole}`, { name: actorName })}
      />
    </ListCard>
  );
};

export default AuditEventCard;
