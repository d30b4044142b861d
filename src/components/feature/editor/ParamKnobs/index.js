import {getEffect} from '../../../../domain/effects';
import {isKnobParam} from '../../../../domain/paramsSchema';
import {Card, Knob, KnobGroup} from '../../../common';

// Parameters that another one overrides.
const DISABLED_CONDITIONS = {
  time: params => params.sync > 0,
  interval2: params => params.voices < 2,
  interval3: params => params.voices < 3,
};

/** A knob for each of the slot's parameters that has a unit; for the EQ, those of one `band`. */
const ParamKnobs = ({slot, band, onChange}) => (
  <Card>
    <KnobGroup>
      {Object.entries(getEffect(slot.effectType).params)
        .filter(
          ([, definition]) =>
            isKnobParam(definition) && definition.band === band,
        )
        .map(([name, definition]) => (
          <Knob
            key={name}
            definition={definition}
            value={slot.params[name]}
            disabled={DISABLED_CONDITIONS[name]?.(slot.params)}
            onChange={value => onChange(name, value)}
          />
        ))}
    </KnobGroup>
  </Card>
);

export default ParamKnobs;
