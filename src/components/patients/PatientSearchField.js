import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../theme';
import { IconButton, TextField } from '../ui';

const PatientSearchField = ({ value, isSearching, onChange }) => {
  const { t } = useTranslation('patients');
  const { colors } = useTheme();

  return (
    <TextField
      isLabelHidden
      label={t('search.label')}
      placeholder={t('search.placeholder')}
      icon="magnify"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="search"
      value={value}
      onChangeText={onChange}
      trailing={
        value !== '' && (
          <>
            {isSearching && (
              <ActivityIndicator aria-hidden color={colors.textAccent} />
            )}
            <IconButton
              isPlain
              icon="close"
              label={t('search.clear')}
              onPress={() => onChange('')}
            />
          </>
        )
      }
    />
  );
};

export default PatientSearchField;
