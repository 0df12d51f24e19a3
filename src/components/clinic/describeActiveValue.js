import i18next from '../../i18n';

/** A RecordAdapter's description of the field `active` of a location or a provider. */
const describeActiveValue = isActive => ({
  label: i18next.t('clinic:active'),
  text: i18next.t(isActive ? 'clinic:activeOn' : 'clinic:activeOff'),
});

export default describeActiveValue;
