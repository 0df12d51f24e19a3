import {
  isDatePartComplete,
  isOnlyYearIncomplete,
  normalizeDateInput,
  updateDateInput,
} from '../../src/utils/dateInput';

it.each(['3/1/1956', '03.01.1956', '1956-03-01', ' 1956/3/1 '])(
  'reads the pasted date %p',
  text => {
    expect(normalizeDateInput(updateDateInput('', 'month', text))).toBe(
      '1956-03-01',
    );
  },
);

it('keeps only the digits of a part', () => {
  expect(updateDateInput('1956--14', 'month', '3/')).toBe('1956-3-14');
});

it('is empty once its last part is cleared', () => {
  expect(updateDateInput('-3-', 'month', '')).toBe('');
});

it.each([
  ['month', '1', false],
  ['month', '3', true],
  ['month', '12', true],
  ['month', '1/', true],
  ['day', '/', false],
  ['day', '3', false],
  ['day', '4', true],
])('the %s %p is complete: %s', (partName, text, expected) => {
  expect(isDatePartComplete(partName, text)).toBe(expected);
});

it.each([
  ['56-3-14', true],
  ['56--14', false],
  ['1956-3-14', false],
])('only the year of %p is incomplete: %s', (value, expected) => {
  expect(isOnlyYearIncomplete(value)).toBe(expected);
});
