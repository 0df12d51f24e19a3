import { sizes } from '../../theme';
import Icon from './Icon';
import Tile from './Tile';

const IconTile = ({
  icon,
  tone = 'accent',
  size = sizes.iconTile,
  isRound = false,
}) => (
  <Tile size={size} tone={tone} isRound={isRound}>
    <Icon name={icon} size={Math.round(size * 0.52)} tone={tone} />
  </Tile>
);

export default IconTile;
