import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { usePatientSearchQuery } from '../../api/services/patients';
import useDebouncedValue from '../../hooks/useDebouncedValue';
import { spacing } from '../../theme';
import { PagedList, useContentInsets } from '../layout';
import PatientCard from './PatientCard';
import PatientSearchField from './PatientSearchField';

const DEBOUNCE_DELAY_MS = 250;

/**
 * A search field above the clinic's patients, for a Screen that is not scrollable. `onSelect` gets
 * a PatientListItem. `emptyAction` holds the props of the Button under an empty result.
 */
const PatientSearchList = ({ onSelect, emptyAction }) => {
  const { t } = useTranslation('patients');
  const insets = useContentInsets();
  const listRef = useRef(null);
  const [inputText, setInputText] = useState('');
  const searchText = useDebouncedValue(inputText.trim(), DEBOUNCE_DELAY_MS);
  const query = usePatientSearchQuery(searchText);
  const emptyKey = searchText ? 'search.noMatch' : 'search.noPatients';

  const handleChange = text => {
    setInputText(text);
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  };

  const handleSelect = patient => {
    Keyboard.dismiss();
    onSelect(patient);
  };

  return (
    <>
      <View style={[styles.field, { paddingHorizontal: insets.horizontal }]}>
        <PatientSearchField
          value={inputText}
          isSearching={query.isPlaceholderData}
          onChange={handleChange}
        />
      </View>
      <PagedList
        ref={listRef}
        query={query}
        onScrollBeginDrag={Keyboard.dismiss}
        renderItem={({ item }) => (
          <PatientCard patient={item} onSelect={handleSelect} />
        )}
        emptyMessage={{
          icon: 'account-search-outline',
          title: t(`${emptyKey}.title`),
          message: t(`${emptyKey}.message`),
          action: emptyAction,
        }}
      />
    </>
  );
};

const styles = StyleSheet.create({
  field: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
});

export default PatientSearchList;
