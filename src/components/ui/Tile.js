import { radii, useTheme } from '../../theme';
import Column from './Column';

/** A square or circle in the background colour of `tone`, with its child centred. */
const Tile = ({ size, tone, isRound, children }) => {
  const { tones } = useTheme();
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={{
        width: size,
        height: size,
        borderRadius: isRound ? radii.round : radii.control,
        backgroundColor: tones[tone].background,
      }}
    >
      {children}
    </Column>
  );
};

export default Tile;
