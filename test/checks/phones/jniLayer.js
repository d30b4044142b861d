import fs from 'node:fs';
import path from 'node:path';
import {runProgram} from '../../support/runProgram';

const findJdkDirectory = () =>
  process.env.JAVA_HOME ??
  path.resolve(fs.realpathSync(runProgram('which', ['javac']).trim()), '../..');

/** Compiles the part of the Android shell's JNI layer that does not need Oboe. */
export const checkJniLayer = outputDirectory => {
  const includeDirectory = path.join(findJdkDirectory(), 'include');
  runProgram('c++', [
    ...['-std=c++20', '-Wall', '-Wextra', '-Werror'],
    ...['-I', includeDirectory],
    ...['-I', path.join(includeDirectory, process.platform)],
    ...['-I', 'modules/audio-engine/cpp'],
    ...['-c', 'modules/audio-engine/android/src/main/cpp/EngineJni.cpp'],
    ...['-o', path.join(outputDirectory, 'EngineJni.o')],
  ]);
  console.log("EngineJni.cpp compiles against the JDK's jni.h.");
};
