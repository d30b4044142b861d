import {sortByProcessingOrder} from '../../../../domain/processingOrder';
import {Card} from '../../../common';
import PitchTrace from '../PitchTrace';
import SlotMeter from '../SlotMeter';

const GAIN_REDUCTION = {
  Component: SlotMeter,
  field: 'gainReductionDb',
  definition: {label: 'Gain reduction', unit: 'dB', min: 0, max: 24, step: 1},
};

const SWEEP = {
  Component: SlotMeter,
  field: 'sweepHz',
  definition: {
    label: 'Sweep',
    unit: 'Hz',
    min: 50,
    max: 16000,
    step: 10,
    taper: 'log',
  },
};

const DISPLAYS_BY_EFFECT_TYPE = {
  pitchFix: {Component: PitchTrace, outputTitle: 'Tuned'},
  choir: {Component: PitchTrace, outputTitle: 'Voice 1'},
  morph: {Component: PitchTrace, outputTitle: 'Morphed'},
  deEsser: GAIN_REDUCTION,
  compressor: GAIN_REDUCTION,
  phaser: SWEEP,
  envelopeFilter: SWEEP,
};

/** Shows what a slot of the live chain is doing, for the effects that report it. */
const EffectDisplay = ({slot, slots}) => {
  const {Component, ...props} = DISPLAYS_BY_EFFECT_TYPE[slot.effectType] ?? {};
  return Component ? (
    <Card>
      <Component
        meterIndex={sortByProcessingOrder(slots).indexOf(slot)}
        {...props}
      />
    </Card>
  ) : null;
};

export default EffectDisplay;
