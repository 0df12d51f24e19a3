import { useTranslation } from 'react-i18next';
import useDisclosure from '../../hooks/useDisclosure';
import {
  BottomSheet,
  Button,
  Column,
  FieldLabel,
  IconButton,
  OptionButton,
} from '../ui';

/** `filters` is the result of useDayFilters. */
const DayFilterButton = ({ filters }) => {
  const { t } = useTranslation('frontDesk');
  const sheet = useDisclosure();
  const activeCount = filters.activeLabels.length;

  return (
    <>
      <IconButton
        icon="filter-variant"
        tone={activeCount > 0 ? 'filled' : undefined}
        label={t('filter.label', { count: activeCount })}
        onPress={sheet.open}
      />
      <BottomSheet
        isOpen={sheet.isOpen}
        title={t('filter.title')}
        footer={
          <Button label={t('common:actions.done')} onPress={sheet.close} />
        }
        onClose={sheet.close}
      >
        {Object.entries(filters.optionsByName).map(([name, options]) => (
          <Column
            key={name}
            role="radiogroup"
            aria-label={t(`filter.${name}.label`)}
            gap="sm"
          >
            <FieldLabel label={t(`filter.${name}.label`)} />
            {[{ label: t(`filter.${name}.all`) }, ...options].map(option => (
              <OptionButton
                key={option.value ?? name}
                label={option.label}
                isSelected={option.value === filters.params[name]}
                onPress={() => filters.setFilter(name, option)}
              />
            ))}
          </Column>
        ))}
      </BottomSheet>
    </>
  );
};

export default DayFilterButton;
