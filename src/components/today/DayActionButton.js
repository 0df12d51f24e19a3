import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';
import useIsNarrowLayout from '../../hooks/useIsNarrowLayout';
import useIsWideLayout from '../../hooks/useIsWideLayout';
import { sizes } from '../../theme';
import { formatShortName } from '../../utils/names';
import { Button, ShortcutTile } from '../ui';
import QuickActionsContext from './QuickActionsContext';

const TILE_WIDTH = 72;
const TONES_BY_ACTION = { arrive: 'success', noShow: 'warning' };

/** A tile that fits beside a visit on a phone, and a Button in a narrow or a wide window. */
const DayActionButton = ({ appointment, action }) => {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const isNarrowLayout = useIsNarrowLayout();
  const isWideLayout = useIsWideLayout();
  const { getActionProps } = useContext(QuickActionsContext);
  const actionProps = getActionProps(action, appointment);
  const buttonProps = {
    ...actionProps,
    'aria-label': t('field.labelWithValue', {
      label: actionProps.label,
      value: formatShortName(appointment.patient),
    }),
  };

  if (isNarrowLayout || isWideLayout) {
    return <Button variant="tonal" size="compact" {...buttonProps} />;
  }
  return (
    <View
      style={{ width: TILE_WIDTH * fontScale, minHeight: sizes.dateTileHeight }}
    >
      <ShortcutTile
        {...buttonProps}
        tone={TONES_BY_ACTION[action]}
        label={t(`frontDesk:day.tiles.${action}`)}
      />
    </View>
  );
};

export default DayActionButton;
