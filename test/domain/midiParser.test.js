import fc from 'fast-check';
import {createMidiParser} from '../../src/domain/midi/parser';

const createCc = (number, value, channel = 1) => ({
  message: 'cc',
  channel,
  number,
  value,
});

const createNote = value => ({message: 'note', channel: 1, number: 60, value});

test.each([
  ['a control change on channel 16', [0xbf, 20, 127], [createCc(20, 127, 16)]],
  [
    'running status',
    [0xb0, 20, 127, 21, 0],
    [createCc(20, 127), createCc(21, 0)],
  ],
  [
    'clock bytes inside a message',
    [0xb0, 0xf8, 20, 0xfe, 127],
    [createCc(20, 127)],
  ],
  [
    'a soft note-on, then one at velocity 0',
    [0x90, 60, 5, 60, 0],
    [createNote(127), createNote(0)],
  ],
  ['a note-off with a release velocity', [0x80, 60, 100], [createNote(0)]],
  [
    'a program change',
    [0xc0, 7],
    [{message: 'program', channel: 1, number: 7, value: 127}],
  ],
  [
    'system exclusive data',
    [0xb0, 20, 1, 0xf0, 1, 2, 3, 4, 0xf7, 5, 6],
    [createCc(20, 1)],
  ],
  [
    'pressure and pitch bend',
    [0xd0, 9, 0xe0, 1, 2, 0xb0, 20, 1],
    [createCc(20, 1)],
  ],
  ['a cut-off message', [0xb0, 20, 0xb0, 21, 1], [createCc(21, 1)]],
])('parses %s', (_, bytes, expectedEvents) => {
  expect(createMidiParser()(bytes)).toEqual(expectedEvents);
});

test('the events do not depend on how the bytes are split into packets', () => {
  const byte = fc.oneof(
    fc.integer({min: 0, max: 127}),
    fc.integer({min: 0, max: 255}),
  );
  fc.assert(
    fc.property(fc.array(fc.array(byte)), packets => {
      const parseBytes = createMidiParser();
      expect(packets.flatMap(parseBytes)).toEqual(
        createMidiParser()(packets.flat()),
      );
    }),
    {seed: 1},
  );
});
