import { FIXED_SHAPE_MAX_FONT_SCALE, sizes } from '../../theme';
import { getInitials } from '../../utils/names';
import ThemedText from './ThemedText';
import Tile from './Tile';

const Avatar = ({ name, tone = 'accent', size = sizes.avatar }) => (
  <Tile isRound size={size} tone={tone}>
    <ThemedText
      weight="bold"
      tone={tone}
      maxFontSizeMultiplier={FIXED_SHAPE_MAX_FONT_SCALE}
    >
      {getInitials(name)}
    </ThemedText>
  </Tile>
);

export default Avatar;
