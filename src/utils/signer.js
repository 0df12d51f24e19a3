import i18next from '../i18n';
import { formatFullName } from './names';
import { countDistinctPoints } from './signaturePath';

const MIN_DISTINCT_POINT_COUNT = 10;

const t = i18next.getFixedT(null, 'precheckin', 'signature');

/** Returns `signerName`, with `signerRelationship` when a guardian signs. */
export const resolveSigner = ({ profile, forms, draft }) =>
  forms.requiresGuardian
    ? draft.guardian
    : { signerName: formatFullName(profile) };

/** Returns messages under the same keys as the server's field errors. */
export const findSignatureErrors = ({ svgPath, ...signer }) => {
  const errors = {};
  for (const [name, value] of Object.entries(signer)) {
    if (value.trim() === '') {
      errors[name] = t(`${name}Missing`);
    }
  }
  if (countDistinctPoints(svgPath) < MIN_DISTINCT_POINT_COUNT) {
    errors.signature = t(svgPath ? 'tooShort' : 'missing');
  }
  return errors;
};
