import { countMinutesSince } from '../../src/utils/instants';

it("countMinutesSince is 0 when the device's clock is behind the server's", () => {
  const now = Date.parse('2027-01-11T10:00Z');

  expect(countMinutesSince('2027-01-11T10:05Z', now)).toBe(0);
});
