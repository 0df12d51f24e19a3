import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from '../../theme';
import Column from './Column';
import Icon from './Icon';

/** An Icon that stays level with the first line of the text beside it as that text scales. */
const LeadingIcon = ({ size = 20, ...iconProps }) => {
  const { fontScale } = useWindowDimensions();
  const minHeight = size * Math.min(fontScale, MAX_FONT_SCALE);

  return (
    <Column justify="center" style={{ minHeight }}>
      <Icon size={size} {...iconProps} />
    </Column>
  );
};

export default LeadingIcon;
