import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, TextField, ThemedText } from '../ui';

/** The name and relationship of the adult who signs for `patient`. */
const GuardianFields = ({ ref, patient, guardian, errors, onChange }) => {
  const { t } = useTranslation('precheckin', { keyPrefix: 'signature' });
  const relationshipRef = useRef(null);
  const getFieldProps = name => ({
    label: t(name),
    value: guardian[name],
    error: errors[name],
    autoCorrect: false,
    onChangeText: text => onChange(name, text),
  });

  return (
    <Card ref={ref}>
      <Column>
        <ThemedText role="heading" variant="heading">
          {t('guardianTitle')}
        </ThemedText>
        <ThemedText variant="small" color="textSubtle">
          {t('guardianHint', { firstName: patient.firstName })}
        </ThemedText>
      </Column>
      <TextField
        {...getFieldProps('signerName')}
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => relationshipRef.current.focus()}
      />
      <TextField
        {...getFieldProps('signerRelationship')}
        ref={relationshipRef}
        autoComplete="off"
        returnKeyType="done"
        placeholder={t('relationshipPlaceholder')}
      />
    </Card>
  );
};

export default GuardianFields;
