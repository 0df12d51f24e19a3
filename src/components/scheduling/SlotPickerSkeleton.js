import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, radii, sizes } from '../../theme';
import { Column, Row } from '../ui';

const ROWS = [
  { cellCount: 5, height: sizes.dateTileHeight },
  { cellCount: 3, height: sizes.touchTarget },
  { cellCount: 3, height: sizes.touchTarget },
];

const SlotPickerSkeleton = () => {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Column accessible role="progressbar" aria-label={t('loading')} gap="sm">
      {ROWS.map(({ cellCount, height }, rowIndex) => (
        <Row key={rowIndex}>
          {Array.from({ length: cellCount }, (_, cellIndex) => (
            <View key={cellIndex} style={[styles.cell, { height }]} />
          ))}
        </Row>
      ))}
    </Column>
  );
};

const useStyles = createThemedStyles(colors => ({
  cell: {
    flex: 1,
    borderRadius: radii.control,
    backgroundColor: colors.skeletonFill,
  },
}));

export default SlotPickerSkeleton;
