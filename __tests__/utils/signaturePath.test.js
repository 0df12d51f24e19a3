import {
  buildSignaturePath,
  getPathBounds,
} from '../../src/utils/signaturePath';

it('starts each stroke with M and rounds to one decimal', () => {
  const line = [
    { x: 1.04, y: 2.06 },
    { x: -3, y: 4 },
  ];

  expect(buildSignaturePath([line, line])).toBe('M1 2.1 L-3 4 M1 2.1 L-3 4');
});

it('draws a dot as a line of zero length', () => {
  expect(buildSignaturePath([[{ x: 5, y: 6 }]])).toBe('M5 6 L5 6');
});

it('measures a path with commas, signs and exponents', () => {
  expect(getPathBounds('M10,20L-5-.5 1e2 40')).toEqual({
    left: -5,
    top: -0.5,
    width: 105,
    height: 40.5,
  });
});
