import { classifyDatabaseError, NewerDatabaseError, readUnlessDamaged } from './databaseErrors';

test.each([
  [new NewerDatabaseError(2, 1), 'newerVersion'],
  [new Error('database or disk is full'), 'storageFull'],
  [new Error('database disk image is malformed'), 'damaged'],
  [new Error('file is not a database'), 'damaged'],
  [new Error('database is locked'), 'unknown'],
])('%p is classified as %s', (error, expected) => {
  expect(classifyDatabaseError(error)).toBe(expected);
});

test('a read that fails for another cause is not reported as damage', () => {
  const readLockedDatabase = () => {
    throw new Error('database is locked');
  };

  expect(() => readUnlessDamaged(readLockedDatabase)).toThrow('locked');
});
