import i18next from '../i18n';

const FIELD_NAMES_BY_PART = {
  name: ['firstName', 'middleName', 'lastName'],
  phone: ['phone'],
  email: ['email'],
  address: ['addressLine', 'city', 'postcode'],
  insurance: ['insurancePayer', 'memberId', 'groupNumber'],
  cardPhoto: ['cardFrontId', 'cardBackId'],
};

const joinLabels = labels =>
  labels.length === 1
    ? labels[0]
    : i18next.t('frontDesk:profileChange.list', {
        firstParts: labels.slice(0, -1).join(', '),
        lastPart: labels.at(-1),
      });

/** Returns "Phone and insurance" for the `fieldNames` phone, memberId and groupNumber. */
export const formatChangedParts = fieldNames => {
  const labels = Object.entries(FIELD_NAMES_BY_PART)
    .filter(([, names]) => names.some(name => fieldNames.includes(name)))
    .map(([part]) => i18next.t(`frontDesk:profileChange.parts.${part}`));
  const text = joinLabels(labels);
  return text[0].toUpperCase() + text.slice(1);
};
