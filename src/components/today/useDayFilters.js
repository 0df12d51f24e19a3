import { useState } from 'react';
import { useOrganisationQuery } from '../../api/services/organisation';

/**
 * The location and provider filters. `params` holds their IDs for a query. The chosen options are
 * stored whole, so that a filter stays visible after its location or provider is deactivated.
 */
const useDayFilters = () => {
  const { locations = [], providers = [] } = useOrganisationQuery().data ?? {};
  const [chosenOptions, setChosenOptions] = useState({});

  return {
    optionsByName: {
      locationId: locations.map(({ id, name }) => ({ value: id, label: name })),
      providerId: providers.map(({ id, displayName }) => ({
        value: id,
        label: displayName,
      })),
    },
    params: {
      locationId: chosenOptions.locationId?.value,
      providerId: chosenOptions.providerId?.value,
    },
    activeLabels: Object.values(chosenOptions)
      .filter(option => option.value)
      .map(option => option.label),
    setFilter: (name, option) =>
      setChosenOptions({ ...chosenOptions, [name]: option }),
    clearFilters: () => setChosenOptions({}),
  };
};

export default useDayFilters;
