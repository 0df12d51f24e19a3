import { View } from 'react-native';
import { FIXED_SHAPE_MAX_FONT_SCALE } from '../../theme';
import { ThemedText, Tile } from '../ui';

/** The position, from 1, of a time in the patient's order of preference. */
const RankBadge = ({ rank, style }) => (
  <View style={style}>
    <Tile isRound size={22} tone="filled">
      <ThemedText
        variant="chip"
        tone="filled"
        maxFontSizeMultiplier={FIXED_SHAPE_MAX_FONT_SCALE}
      >
        {rank}
      </ThemedText>
    </Tile>
  </View>
);

export default RankBadge;
