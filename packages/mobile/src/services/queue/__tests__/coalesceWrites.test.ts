import { coalesceWrites } from '../coalesceWrites';

const buildWrite = (id, action, fields = {}) => ({
  id,
  action,
  targetId: 'a',
  targetKind: 'camera',
  ...fields,
});
const buildProblem = (kind, limitKmh) =>
  buildWrite(kind, 'problem', { problem: { kind, limitKmh } });

const CREATE = buildWrite('create', 'create', {
  draft: { type: 'fixed', limitKmh: 50 },
});
const EDIT = buildWrite('edit', 'edit', { changes: { limitKmh: 70 } });
const DELETE = buildWrite('delete', 'delete');
const UP_VOTE = buildWrite('up', 'vote', { value: 1 });
const DOWN_VOTE = buildWrite('down', 'vote', { value: -1 });
const CREATE_UNSENT = new Set(['create']);
const NONE_UNSENT = new Set();

test('a delete cancels an unsent create', () => {
  expect(coalesceWrites([CREATE], DELETE, CREATE_UNSENT)).toEqual([]);
});

test('a delete replaces a create that may have been stored', () => {
  expect(coalesceWrites([CREATE, EDIT], DELETE, NONE_UNSENT)).toEqual([DELETE]);
});

test('an edit merges into an unsent create', () => {
  expect(coalesceWrites([CREATE], EDIT, CREATE_UNSENT)).toEqual([
    { ...CREATE, draft: { type: 'fixed', limitKmh: 70 } },
  ]);
});

test('an edit follows a create that may have been stored', () => {
  expect(coalesceWrites([CREATE], EDIT, NONE_UNSENT)).toEqual([CREATE, EDIT]);
});

test('two edits merge', () => {
  const noteEdit = buildWrite('noteEdit', 'edit', {
    changes: { note: 'Bridge' },
  });
  expect(coalesceWrites([EDIT], noteEdit, NONE_UNSENT)).toEqual([
    { ...noteEdit, changes: { limitKmh: 70, note: 'Bridge' } },
  ]);
});

test('a report that is submitted twice is queued once', () => {
  expect(
    coalesceWrites([CREATE], { ...CREATE, id: 'again' }, CREATE_UNSENT)
  ).toEqual([CREATE]);
});

test('a vote replaces the earlier vote on its target', () => {
  expect(coalesceWrites([UP_VOTE], DOWN_VOTE, NONE_UNSENT)).toEqual([
    DOWN_VOTE,
  ]);
});

test('writes to other targets keep their order', () => {
  const otherVote = { ...UP_VOTE, targetId: 'b' };
  expect(coalesceWrites([otherVote], DOWN_VOTE, NONE_UNSENT)).toEqual([
    otherVote,
    DOWN_VOTE,
  ]);
});

test('a problem replaces an earlier one of its kind', () => {
  const [first, second] = [
    buildProblem('wrong_limit', 30),
    buildProblem('wrong_limit', 70),
  ];
  expect(coalesceWrites([first], second, NONE_UNSENT)).toEqual([second]);
});

test('a problem keeps an earlier one of another kind', () => {
  const [first, second] = [
    buildProblem('both_directions'),
    buildProblem('wrong_limit'),
  ];
  expect(coalesceWrites([first], second, NONE_UNSENT)).toEqual([first, second]);
});
