import { useTranslation } from 'react-i18next';
import useSheetSelection from '../../hooks/useSheetSelection';
import { BottomSheet, Column, ListRow, ShortcutTile } from '../ui';

/** A ShortcutTile that passes one of `locations` to `onSelect`, and asks which if there are several. */
const LocationShortcut = ({
  icon,
  label,
  locations,
  describeLocation,
  onSelect,
}) => {
  const { t } = useTranslation('home');
  const { open, select, sheetProps } = useSheetSelection(onSelect);

  return (
    <>
      <ShortcutTile
        icon={icon}
        label={label}
        onPress={locations.length > 1 ? open : () => onSelect(locations[0])}
      />
      <BottomSheet title={t('appointments.chooseLocation')} {...sheetProps}>
        <Column>
          {locations.map(location => (
            <ListRow
              key={location.id}
              icon={icon}
              title={location.name}
              subtitle={describeLocation(location)}
              onPress={() => select(location)}
            />
          ))}
        </Column>
      </BottomSheet>
    </>
  );
};

export default LocationShortcut;
