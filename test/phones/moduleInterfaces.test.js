import {Lang, parse} from '@ast-grep/napi';
import {createAudioService} from '../../src/services/audio';
import {createPurchasesService} from '../../src/services/purchases';
import {concatSources, findCaptures, readSource} from './support/nativeSources';

const MODULES = [
  {
    moduleName: 'EmberlarkAudio',
    directory: 'modules/audio-engine',
    servicePath: 'src/services/audio/index.js',
    variableName: 'shell',
    createService: createAudioService,
  },
  {
    moduleName: 'EmberlarkPurchases',
    directory: 'modules/purchases',
    servicePath: 'src/services/purchases/index.js',
    variableName: 'nativeModule',
    createService: nativeModule => createPurchasesService(nativeModule, {}),
  },
];

const PLATFORMS = [
  {platform: 'Android', subdirectory: 'android/src', extension: '.kt'},
  {platform: 'iOS', subdirectory: 'ios', extension: '.swift'},
];

// Captures the name, then a Swift or a Kotlin closure's parameter list if it has one.
const FUNCTION_PATTERN =
  /AsyncFunction\("(\w+)"\)(?: Coroutine)? \{(?: \((.*?)\)| (.*?)->)?/g;

const listCalledFunctions = (servicePath, variableName) =>
  parse(Lang.JavaScript, readSource(servicePath))
    .root()
    .findAll(`${variableName}.$NAME($$$)`)
    .map(call => ({
      name: call.getMatch('NAME').text(),
      argumentCount: call
        .field('arguments')
        .children()
        .filter(node => node.isNamed()).length,
    }))
    .filter(({name}) => name !== 'addListener');

const listDefinedFunctions = source =>
  findCaptures(source, FUNCTION_PATTERN).map(([name, ...parameterLists]) => ({
    name,
    argumentCount: findCaptures(parameterLists.join(''), /\w+: (?!Promise)/g)
      .length,
  }));

const listSubscribedEvents = createService => {
  const eventNames = [];
  createService({addListener: eventName => eventNames.push(eventName)});
  return eventNames;
};

describe.each(MODULES)(
  '$moduleName',
  ({moduleName, directory, servicePath, variableName, createService}) => {
    const subscribedEvents = new Set(listSubscribedEvents(createService));

    describe.each(PLATFORMS)('on $platform', ({subdirectory, extension}) => {
      const source = concatSources(`${directory}/${subdirectory}`, extension);

      test('has the name that the entry point requires', () => {
        expect(readSource('index.js')).toContain(
          `requireNativeModule('${moduleName}')`,
        );
        expect(source).toContain(`Name("${moduleName}")`);
      });

      test('defines exactly the functions that JavaScript calls', () => {
        expect(new Set(listDefinedFunctions(source))).toEqual(
          new Set(listCalledFunctions(servicePath, variableName)),
        );
      });

      test('declares exactly the events that JavaScript subscribes to', () => {
        const [[declaration]] = findCaptures(source, /^ *Events\((.*)\)/gm);

        expect(new Set(JSON.parse(`[${declaration}]`))).toEqual(
          subscribedEvents,
        );
      });

      test('sends exactly the events that JavaScript subscribes to', () => {
        expect(
          new Set(findCaptures(source, /sendEvent\("(\w+)"/g).flat()),
        ).toEqual(subscribedEvents);
      });
    });
  },
);
