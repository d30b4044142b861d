import {formatMidiNote} from '../../../../domain/music';
import {comparePitch} from '../../../../domain/warmUps';
import useSungPitch from '../../../../hooks/useSungPitch';
import NoteReadout from './NoteReadout';

const SILENT_READOUT = {detail: 'Sing a note', color: 'textMuted'};

const READOUTS_BY_COMPARISON = {
  inTune: {detail: 'In tune', color: 'success'},
  flat: {detail: 'Go higher', color: 'accentLight'},
  sharp: {detail: 'Go lower', color: 'accentLight'},
};

const SungNote = ({targetNote}) => {
  const pitch = useSungPitch();
  return (
    <NoteReadout
      title="You"
      note={pitch && formatMidiNote(pitch.midiNote)}
      {...(pitch
        ? READOUTS_BY_COMPARISON[comparePitch(pitch, targetNote)]
        : SILENT_READOUT)}
    />
  );
};

export default SungNote;
