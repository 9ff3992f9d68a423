import { AppError } from './app-error';
import { describeError } from './describe-error';

test('an app error keeps its text', () => {
  expect(describeError(new AppError('common.rules.tagLength', { tag: 3 }))).toEqual({
    key: 'common.rules.tagLength',
    values: { tag: 3 },
  });
});

test.each([
  'Error code 13: database or disk is full',
  'write failed: ENOSPC (No space left on device)',
  'You can’t save the file because the volume is out of space.',
])('"%s" is a full disk', (message) => {
  const error = new Error('Failed query', { cause: new Error(message) });
  expect(describeError(error).key).toBe('common.errors.diskFull');
});

test('an unknown failure names its cause and not the query around it', () => {
  const error = new Error('Failed query: params: my notes', { cause: new Error('I/O error') });
  expect(describeError(error).values).toEqual({ reason: 'Error: I/O error' });
});
