import {fileURLToPath} from 'node:url';
import {
  convertFileUriToPath,
  convertPathToFileUri,
} from '../../src/utils/fileUri';

test.each([
  '/cache/Take 1.wav',
  '/cache/100% #2 [live]?.m4a',
  '/cache/Señorita 🎤.wav',
])('the URI of %s names that path', filePath => {
  expect(fileURLToPath(convertPathToFileUri(filePath))).toBe(filePath);
});

test("a directory's URI becomes a decoded path without a trailing slash", () => {
  expect(convertFileUriToPath('file:///Users/Ann%20Lee/Documents/')).toBe(
    '/Users/Ann Lee/Documents',
  );
});
