import choir from './choir.json';
import chorus from './chorus.json';
import compressor from './compressor.json';
import deEsser from './deEsser.json';
import delay from './delay.json';
import double from './double.json';
import envelopeFilter from './envelopeFilter.json';
import eq from './eq.json';
import morph from './morph.json';
import phaser from './phaser.json';
import pitchFix from './pitchFix.json';
import reverb from './reverb.json';

// In the Effect Picker's display order.
export default [
  pitchFix,
  choir,
  morph,
  deEsser,
  double,
  reverb,
  delay,
  eq,
  compressor,
  chorus,
  phaser,
  envelopeFilter,
];
