import { Avatar, SummaryCard } from '../ui';
import ProviderStatusChip from './ProviderStatusChip';

const ProviderListItem = ({ provider, onPress }) => (
  <SummaryCard
    leading={
      <Avatar
        name={provider.displayName}
        tone={provider.active ? 'accent' : 'neutral'}
      />
    }
    title={provider.displayName}
    details={[provider.specialty]}
    chips={<ProviderStatusChip provider={provider} />}
    onPress={onPress}
  />
);

export default ProviderListItem;
