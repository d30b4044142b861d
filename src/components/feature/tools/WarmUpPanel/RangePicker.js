import {formatMidiNote} from '../../../../domain/music';
import {
  findVoiceName,
  MIN_RANGE_SEMITONES,
  moveHighNote,
  moveLowNote,
  NOTE_LIMITS,
  NOTE_RANGES_BY_VOICE,
} from '../../../../domain/warmUps';
import {ChoiceGroup, Slider} from '../../../common';

const VOICE_OPTIONS = Object.keys(NOTE_RANGES_BY_VOICE).map(name => ({
  value: name,
  title: name,
}));

const LOW_NOTE = {
  label: 'Lowest',
  min: NOTE_LIMITS.min,
  max: NOTE_LIMITS.max - MIN_RANGE_SEMITONES,
  step: 1,
};

const HIGH_NOTE = {
  label: 'Highest',
  min: NOTE_LIMITS.min + MIN_RANGE_SEMITONES,
  max: NOTE_LIMITS.max,
  step: 1,
};

const RangePicker = ({noteRange, onChange}) => (
  <>
    <ChoiceGroup
      label="Voice"
      options={VOICE_OPTIONS}
      columnCount={3}
      value={findVoiceName(noteRange)}
      onChange={name => onChange(NOTE_RANGES_BY_VOICE[name])}
    />
    <Slider
      definition={LOW_NOTE}
      value={noteRange.lowNote}
      valueText={formatMidiNote(noteRange.lowNote)}
      onChange={note => onChange(moveLowNote(noteRange, note))}
    />
    <Slider
      definition={HIGH_NOTE}
      value={noteRange.highNote}
      valueText={formatMidiNote(noteRange.highNote)}
      onChange={note => onChange(moveHighNote(noteRange, note))}
    />
  </>
);

export default RangePicker;
