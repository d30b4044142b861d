import {summarizeSlot} from '../../src/domain/slotSummary';

test.each([
  [0, '2 voices · 45%'],
  [1, '2 voices · D major'],
])('Choir with scale %i is summarized as "%s"', (scale, expectedSummary) => {
  const params = {voices: 2, mix: 45, key: 2, scale};
  expect(summarizeSlot({effectType: 'choir', params})).toBe(expectedSummary);
});
