import {assignInputChannels} from '../../src/domain/recorder/arming';
import {createExportFileName} from '../../src/domain/recorder/exportFile';
import {removeFileExtension} from '../../src/domain/recorder/importRules';
import {suggestProjectName} from '../../src/domain/recorder/project';
import {
  formatTime,
  listTicks,
  moveRegionEdge,
  zoomView,
} from '../../src/domain/recorder/timeline';

describe('an export file name', () => {
  test.each([
    ['../a/b?', 'a b.wav'],
    ['C:\\songs\\"one"', 'C songs one.wav'],
    ['.hidden.', 'hidden.wav'],
    ['line\none\0', 'line one.wav'],
    ['???', 'Mix.wav'],
    ['CON', 'Mix CON.wav'],
    ['Café 夜 🎤 100%', 'Café 夜 🎤 100%.wav'],
  ])('for %j is %j', (projectName, fileName) => {
    expect(createExportFileName(projectName, 'wav')).toBe(fileName);
  });

  test('fits in 255 bytes', () => {
    const fileName = createExportFileName('👨‍👩‍👧‍👦'.repeat(40), 'm4a');
    expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
  });
});

test.each([
  ['the default channel', [null], 2, [1]],
  ['distinct channels', [null, null], 2, [1, 0]],
  ['a chosen channel before the default', [null, 1], 2, [0, 1]],
  ['a free channel if two chose the same', [0, 0], 2, [0, 1]],
  ['channel 0 if the chosen one is gone', [1], 1, [0]],
  ['no more channels than the input has', [null, null, null], 1, [0]],
])('armed tracks get %s', (_, chosenChannels, channelCount, expected) => {
  const tracks = chosenChannels.map(inputChannelIndex => ({
    armed: true,
    inputChannelIndex,
  }));
  const inputs = assignInputChannels(tracks, {
    channelCount,
    defaultChannelIndex: 1,
  });
  expect(inputs.map(input => input.channelIndex)).toEqual(expected);
});

test.each([
  [0, 0, '0:00'],
  [59.99, 1, '0:59.9'],
  [2.3, 1, '0:02.3'],
  [61.15, 2, '1:01.15'],
  [7200, 0, '120:00'],
])('%d s with %d decimals reads %s', (timeSec, decimalCount, expected) => {
  expect(formatTime(timeSec, decimalCount)).toBe(expected);
});

test('ruler ticks fall on round times', () => {
  const view = {startFrame: 1250, endFrame: 3100};
  const ticks = listTicks(view, {sampleRate: 1000, maxCount: 5});
  expect(ticks.map(tick => tick.label)).toEqual([
    '0:01.5',
    '0:02.0',
    '0:02.5',
    '0:03.0',
  ]);
});

test('zooming out stops at the whole timeline', () => {
  const options = {focusFrame: 850, focusFraction: 0.5, sampleRate: 1000};
  expect(
    zoomView(
      {startFrame: 800, endFrame: 900},
      {...options, factor: 0.01, maxFrame: 1000},
    ),
  ).toEqual({startFrame: 0, endFrame: 1000});
});

test('a marker that passes the other one pushes it ahead', () => {
  expect(
    moveRegionEdge(
      {startFrame: 10, endFrame: 20},
      {edge: 'startFrame', frame: 50, minFrameCount: 5},
    ),
  ).toEqual({startFrame: 50, endFrame: 55});
});

test('a suggested project name is the first unused one', () => {
  expect(suggestProjectName(['song 1', 'Song 3'])).toBe('Song 2');
});

test.each([
  ['Song.MP3', 'Song'],
  ['Mr. Blue Sky', 'Mr. Blue Sky'],
  ['.wav', '.wav'],
])('the file %s is named %s', (fileName, expected) => {
  expect(removeFileExtension(fileName)).toBe(expected);
});
