import { preventTimeBreak } from '../../src/utils/lineBreaks';

it('joins each time to its AM or PM with a no-break space', () => {
  expect(preventTimeBreak('Today at 9:00 AM or 1:30 PM')).toBe(
    'Today at 9:00\u00A0AM or 1:30\u00A0PM',
  );
});
