import {concatSources, findCaptures, readSource} from './support/nativeSources';

const KOTLIN_DIRECTORY =
  'modules/audio-engine/android/src/main/java/app/emberlark/audio';
const cppSource = concatSources(
  'modules/audio-engine/android/src/main/cpp',
  '.cpp',
);

const JNI_TYPE_BY_KOTLIN_TYPE = {
  'Array<ByteArray>': 'jobjectArray',
  'Array<CoreMessage>': 'jobjectArray',
  Boolean: 'jboolean',
  ByteArray: 'jbyteArray',
  CoreMessage: 'jobject',
  DoubleArray: 'jdoubleArray',
  FloatArray: 'jfloatArray',
  Int: 'jint',
  'StreamStatus?': 'jobject',
  'String?': 'jstring',
  Unit: 'void',
};

const DESCRIPTOR_BY_KOTLIN_TYPE = {
  'Array<ByteArray>': '[[B',
  ByteArray: '[B',
  Double: 'D',
  DoubleArray: '[D',
  Int: 'I',
};

const parseKotlinParameters = parameterList =>
  findCaptures(parameterList, /(\w+): ([\w<>?]+)/g).map(([name, type]) => ({
    name,
    type,
  }));

const listExternalFunctions = objectName =>
  findCaptures(
    readSource(`${KOTLIN_DIRECTORY}/${objectName}.kt`),
    /external fun (\w+)\(([^)]*)\)(?:: (\S+))?/g,
  ).map(([functionName, parameterList, returnType = 'Unit']) => ({
    functionName,
    returnType: JNI_TYPE_BY_KOTLIN_TYPE[returnType],
    parameters: parseKotlinParameters(parameterList).map(
      ({name, type}) => `${JNI_TYPE_BY_KOTLIN_TYPE[type]} ${name}`,
    ),
  }));

const listExportedFunctions = objectName =>
  findCaptures(
    cppSource,
    new RegExp(
      String.raw`JNIEXPORT (\w+) JNICALL\s+Java_app_emberlark_audio_${objectName}_(\w+)\(([^)]*)\)`,
      'g',
    ),
  ).map(([returnType, functionName, parameterList]) => ({
    functionName,
    returnType,
    // The first two are the JNIEnv and the receiver.
    parameters: parameterList.split(/,\s*/).slice(2),
  }));

test.each(['NativeEngine', 'NativeStream'])(
  'C++ exports the external functions of %s',
  objectName => {
    const externalFunctions = listExternalFunctions(objectName);

    expect(externalFunctions).not.toEqual([]);
    expect(listExportedFunctions(objectName)).toEqual(externalFunctions);
  },
);

test.each(['CoreMessage', 'StreamStatus'])(
  'C++ looks up the constructor that %s declares',
  className => {
    const [, parameterList] = concatSources(KOTLIN_DIRECTORY, '.kt').match(
      String.raw`class ${className}\(([^)]*)\)`,
    );
    const descriptors = parseKotlinParameters(parameterList).map(
      ({type}) => DESCRIPTOR_BY_KOTLIN_TYPE[type],
    );

    expect(cppSource).toContain(`"app/emberlark/audio/${className}"`);
    expect(cppSource).toContain(`"(${descriptors.join('')})V"`);
  },
);
