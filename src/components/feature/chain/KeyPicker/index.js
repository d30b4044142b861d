import {KEY_NAMES, SCALES} from '../../../../domain/music';
import {ChoiceGroup, Section} from '../../../common';

export const KEY_OPTIONS = KEY_NAMES.map((title, value) => ({title, value}));

const SCALE_OPTIONS = SCALES.map(({name}, value) => ({title: name, value}));

/** Calls `onChange(name, value)` with the name 'key' or 'scale'. */
const KeyPicker = ({value, onChange}) => (
  <>
    <Section title="Key">
      <ChoiceGroup
        label="Key"
        options={KEY_OPTIONS}
        columnCount={6}
        value={value?.key}
        onChange={key => onChange('key', key)}
      />
    </Section>
    <Section title="Scale">
      <ChoiceGroup
        label="Scale"
        options={SCALE_OPTIONS}
        columnCount={3}
        value={value?.scale}
        onChange={scale => onChange('scale', scale)}
      />
    </Section>
  </>
);

export default KeyPicker;
