import { useSessionUser } from '../../store/sessionStore';
import { formatAddress } from '../../utils/address';
import { Column, ThemedText } from '../ui';

const LocationAddress = ({ location, align }) => {
  const { orgName } = useSessionUser();
  return (
    <Column gap="xxs">
      <ThemedText variant="small" weight="semibold" tone="accent" align={align}>
        {orgName}
      </ThemedText>
      <ThemedText role="heading" variant="title" align={align}>
        {location.name}
      </ThemedText>
      <ThemedText selectable color="textSubtle" align={align}>
        {formatAddress(location)}
      </ThemedText>
    </Column>
  );
};

export default LocationAddress;
