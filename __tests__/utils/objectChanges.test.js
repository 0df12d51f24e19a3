import { applyChanges, listChanges } from '../../src/utils/objectChanges';

const copyAsJson = value => JSON.parse(JSON.stringify(value));

it('lists only the property that differs', () => {
  const previous = { items: [{ id: 1 }, { id: 2, readAt: null }] };
  const current = { items: [{ id: 1 }, { id: 2, readAt: 'now' }] };

  expect(listChanges(previous, current)).toEqual([
    { path: ['items', '1', 'readAt'], value: 'now' },
  ]);
});

it.each([
  ['an added key', { a: 1 }, { a: 1, b: { c: 2 } }],
  ['a removed key', { a: { b: 1, c: 2 } }, { a: { b: 1 } }],
  ['a key that became undefined', { a: 1 }, { a: undefined }],
  ['a longer array', { a: [1] }, { a: [0, 1, 2] }],
  ['a shorter array', { a: [1, 2] }, { a: [2] }],
  ['an object that became null', { a: {} }, { a: null }],
  ['null that became an object', { a: null }, { a: {} }],
  ['an object that became an array', { a: {} }, { a: [] }],
  ['a string that became an array', { a: 'x' }, { a: ['x'] }],
])('reproduces %s from its changes as JSON', (_name, previous, current) => {
  const changes = copyAsJson(listChanges(previous, current));

  expect(applyChanges(previous, changes)).toEqual(current);
});

it('does not modify the value that it applies changes to', () => {
  const previous = { a: [1] };

  applyChanges(previous, [{ path: ['a', '0'], value: 2 }]);

  expect(previous).toEqual({ a: [1] });
});
