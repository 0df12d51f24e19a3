import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, radii } from '../../theme';
import { Row } from '../ui';

const StepProgress = ({ number, total }) => {
  const { t } = useTranslation('precheckin');
  const styles = useStyles();

  return (
    <Row
      accessible
      role="progressbar"
      aria-label={t('progress')}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={number}
      aria-valuetext={t('stepCount', { number, total })}
      gap="field"
    >
      {Array.from({ length: total }, (_, index) => (
        <View
          key={index}
          style={[styles.segment, index < number && styles.reachedSegment]}
        />
      ))}
    </Row>
  );
};

const useStyles = createThemedStyles(colors => ({
  segment: {
    flex: 1,
    height: 6,
    borderRadius: radii.round,
    backgroundColor: colors.disabledFill,
  },
  reachedSegment: { backgroundColor: colors.actionFill },
}));

export default StepProgress;
