import { calculateProfileCompleteness } from '../../src/utils/profileCompleteness';
import { PROFILE } from '../support/profile';

it.each([
  [{ cardFrontId: 'front', cardBackId: 'back' }, 100, undefined],
  [{ cardFrontId: 'front' }, 90, 'card'],
  [{ email: '', memberId: '' }, 60, 'contact'],
])('measures a profile with %j', (fields, percent, firstMissingSection) => {
  expect(calculateProfileCompleteness({ ...PROFILE, ...fields })).toEqual({
    percent,
    firstMissingSection,
  });
});
