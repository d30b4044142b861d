import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import {parse, registerDynamicLanguage} from '@ast-grep/napi';
import {XML} from 'expo/config-plugins';
import {listSourcePaths, readSource} from './support/nativeSources';

const SOURCE_DIRECTORIES = [
  'android/app/src',
  'ios/Emberlark',
  'ios/Emberlark.xcodeproj/xcshareddata',
  'modules/audio-engine/android/src',
  'modules/audio-engine/ios',
  'modules/purchases/android/src',
  'modules/purchases/ios',
];

const XML_EXTENSIONS = [
  '.entitlements',
  '.plist',
  '.storyboard',
  '.xcprivacy',
  '.xcscheme',
  '.xml',
];

registerDynamicLanguage({kotlin, swift});

const listAllPaths = (...extensions) =>
  SOURCE_DIRECTORIES.flatMap(directory =>
    listSourcePaths(directory, ...extensions),
  );

// The parser recovers from a missing token by inserting a leaf with no text.
const findErrorLines = node =>
  node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '')
    ? [node.range().start.line + 1]
    : node.children().flatMap(findErrorLines);

describe.each([
  ['kotlin', '.kt', 'fun start() {\n  open(1, 2\n}'],
  ['swift', '.swift', 'func start() {\n  open(1, 2\n}'],
])('%s', (language, extension, invalidSource) => {
  test('an unclosed call is reported as a syntax error', () => {
    expect(findErrorLines(parse(language, invalidSource).root())).not.toEqual(
      [],
    );
  });

  test.each(listAllPaths(extension))('%s parses', filePath => {
    expect(
      findErrorLines(parse(language, readSource(filePath)).root()),
    ).toEqual([]);
  });
});

test.each(listAllPaths(...XML_EXTENSIONS))(
  '%s is well-formed XML',
  async filePath => {
    const document = await XML.parseXMLAsync(readSource(filePath));

    expect(Object.keys(document)).toHaveLength(1);
  },
);
