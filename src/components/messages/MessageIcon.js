import { IconTile } from '../ui';

const APPEARANCES_BY_KIND = {
  general: { icon: 'message-text-outline', tone: 'Confirmed' },
  reminder: { icon: 'calendar-clock-outline', tone: 'Requested' },
  status: { icon: 'calendar-text-outline', tone: 'PreCheckinReady' },
  precheckin_done: { icon: 'clipboard-check-outline', tone: 'PreCheckedIn' },
};

const MessageIcon = ({ kind, isMuted = false }) => {
  const { icon, tone } = APPEARANCES_BY_KIND[kind];
  return <IconTile isRound icon={icon} tone={isMuted ? 'neutral' : tone} />;
};

export default MessageIcon;
