import sortBy from 'lodash/sortBy';
import {chainSchema} from '../../src/domain/chain';
import {getNameSortKey, nameSchema} from '../../src/domain/names';
import {
  createSearchIndex,
  createUserPreset,
  searchPresets,
} from '../../src/domain/presets';

test.each(['x', '歌', '🎤', '👩‍🎤', 'e\u0301', 'कि'])(
  'a name holds exactly 40 of %s',
  character => {
    expect(nameSchema.safeParse(character.repeat(40)).success).toBe(true);
    expect(nameSchema.safeParse(character.repeat(41)).success).toBe(false);
  },
);

test('a name is trimmed', () => {
  expect(nameSchema.parse('  Warm\n')).toBe('Warm');
});

test('numbered names sort in numeric order', () => {
  expect(sortBy(['10 Encore', '2 Verse'], getNameSortKey)).toEqual([
    '2 Verse',
    '10 Encore',
  ]);
});

test.each([
  ['CAFE', 'Café'],
  ['søren', 'Soren'],
  ['%', '100% wet'],
  ["'", 'Rock ’n’ roll'],
  ['"', 'The "big" one'],
  ['ГОЛОС', 'Голос'],
  [' big  the ', 'The "big" one'],
])('the query %j finds only %j', (query, expectedName) => {
  const names = [
    'Café',
    'Soren',
    '100% wet',
    'Rock ’n’ roll',
    'The "big" one',
    'Голос',
  ];
  const presets = names.map(name =>
    createUserPreset({name, chain: chainSchema.parse({slots: []})}),
  );
  expect(
    searchPresets(createSearchIndex(presets), {query}).map(
      preset => preset.name,
    ),
  ).toEqual([expectedName]);
});
