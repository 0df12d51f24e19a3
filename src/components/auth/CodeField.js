import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { fontFamilies, spacing, textVariants } from '../../theme';
import { FormTextField } from '../form';

/** A required FormTextField for an invite or access code. */
const CodeField = fieldProps => {
  const { t } = useTranslation('auth');
  return (
    <FormTextField
      isRequired
      note={t('codeFormat')}
      autoCapitalize="characters"
      autoCorrect={false}
      autoComplete="off"
      style={styles.input}
      {...fieldProps}
    />
  );
};

const styles = StyleSheet.create({
  input: {
    paddingVertical: spacing.md,
    fontFamily: fontFamilies.semibold,
    fontSize: textVariants.title.fontSize,
    letterSpacing: spacing.xs,
    textAlign: 'center',
  },
});

export default CodeField;
