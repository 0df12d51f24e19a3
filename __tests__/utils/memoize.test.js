import { MAX_RESULT_COUNT, memoizeByArguments } from '../../src/utils/memoize';

const createMemoizedFunction = () => memoizeByArguments((...args) => args);

it('returns the cached result for the same arguments', () => {
  const listArguments = createMemoizedFunction();

  expect(listArguments('a', 'b')).toBe(listArguments('a', 'b'));
});

it('computes a new result when a later argument differs', () => {
  const listArguments = createMemoizedFunction();
  listArguments('a', 'b');

  expect(listArguments('a', 'c')).toEqual(['a', 'c']);
});

it('discards its results when the cache is full', () => {
  const listArguments = createMemoizedFunction();
  const firstResult = listArguments('a');

  for (let index = 0; index < MAX_RESULT_COUNT; index++) {
    listArguments(String(index));
  }

  expect(listArguments('a')).not.toBe(firstResult);
});
