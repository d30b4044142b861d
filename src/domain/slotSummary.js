import {getEffect} from './effects';
import {CHROMATIC_SCALE_INDEX, formatKey} from './music';
import {formatCount, formatValue} from './parameters';

const countActiveBands = params =>
  Object.entries(params).filter(
    ([name, value]) => name.startsWith('gain') && value !== 0,
  ).length;

// Each takes (params, formatParam) and returns the parts of the summary.
const SUMMARIZERS = {
  pitchFix: (params, formatParam) => [formatKey(params), formatParam('speed')],
  choir: (params, formatParam) => [
    formatCount(params.voices, 'voice'),
    params.scale === CHROMATIC_SCALE_INDEX
      ? formatParam('mix')
      : formatKey(params),
  ],
  morph: (params, formatParam) => [`Formant ${formatParam('formant')}`],
  deEsser: (params, formatParam) => ['frequency', 'reduction'].map(formatParam),
  double: (params, formatParam) => ['detune', 'mix'].map(formatParam),
  reverb: (params, formatParam) => ['decay', 'mix'].map(formatParam),
  delay: (params, formatParam) =>
    [params.sync ? 'sync' : 'time', 'mix'].map(formatParam),
  eq: params => [
    countActiveBands(params)
      ? formatCount(countActiveBands(params), 'band')
      : 'Flat',
  ],
  compressor: (params, formatParam) => ['ratio', 'threshold'].map(formatParam),
  chorus: (params, formatParam) => ['rate', 'mix'].map(formatParam),
  phaser: (params, formatParam) => ['rate', 'mix'].map(formatParam),
  envelopeFilter: (params, formatParam) =>
    ['frequency', 'range'].map(formatParam),
};

/** Returns a slot's main settings in one line, such as "2.1 s · 24%". */
export const summarizeSlot = ({effectType, params}) => {
  const formatParam = name => {
    const definition = getEffect(effectType).params[name];
    return (
      definition.options?.[params[name] - definition.min] ??
      formatValue(definition, params[name])
    );
  };
  return SUMMARIZERS[effectType](params, formatParam).join(' · ');
};
