import {execFileSync} from 'node:child_process';
import {PROJECT_ROOT} from '../../phones/support/nativeSources';

/** Runs a program in the project root and returns its standard output. Throws if it fails. */
export const runProgram = (program, args) =>
  execFileSync(program, args, {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
    env: {...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1'},
  });
