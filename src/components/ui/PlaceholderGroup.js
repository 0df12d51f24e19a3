import { useTranslation } from 'react-i18next';
import Column from './Column';

/** A Column of placeholders, which a screen reader announces as one "Loading" element. */
const PlaceholderGroup = columnProps => {
  const { t } = useTranslation();
  return (
    <Column
      accessible
      role="progressbar"
      aria-label={t('loading')}
      {...columnProps}
    />
  );
};

export default PlaceholderGroup;
