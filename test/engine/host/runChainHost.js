import {convertBytesToSamples} from '../../../dev/samples';
import {runProgram} from '../../support/runProgram';

/** Returns the left channel of `input` through a build of ChainHost.cpp. */
export const runChainHost = (hostPath, input, engineSlots) => {
  const args = engineSlots.flatMap(({effectType, params}) => [
    effectType,
    ...Object.entries(params).map(([name, value]) => `${name}=${value}`),
  ]);
  return convertBytesToSamples(
    runProgram(hostPath, args, {input, encoding: 'buffer'}),
  );
};
