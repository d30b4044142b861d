import {getEffect} from '../../../../domain/effects';
import {ChoiceGroup, Section} from '../../../common';

/** Chips for each of the slot's parameters that has named options. */
const ParamChoices = ({slot, onChange}) =>
  Object.entries(getEffect(slot.effectType).params)
    .filter(([, definition]) => definition.options)
    .map(([name, {label, options, min}]) => (
      <Section key={name} title={label}>
        <ChoiceGroup
          label={label}
          options={options.map((title, index) => ({title, value: min + index}))}
          columnCount={3}
          value={slot.params[name]}
          onChange={value => onChange(name, value)}
        />
      </Section>
    ));

export default ParamChoices;
