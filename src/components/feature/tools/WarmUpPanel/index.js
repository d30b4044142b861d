import capitalize from 'lodash/capitalize';
import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {
  describeMidiNote,
  formatMidiNote,
  KEY_NAMES,
} from '../../../../domain/music';
import {
  findVoiceName,
  STEP_SEC_BY_SPEED,
  WARM_UP_PATTERNS,
} from '../../../../domain/warmUps';
import {selectIsSpeakerOutput} from '../../../../stores/slices/audio/selectors';
import {warmUpEdited} from '../../../../stores/slices/tools';
import {
  selectWarmUpPlan,
  selectWarmUpSettings,
} from '../../../../stores/slices/tools/selectors';
import {
  ChoiceGroup,
  InlineNotice,
  ListRow,
  OptionSheet,
  Section,
  Sheet,
  Text,
} from '../../../common';
import {KEY_OPTIONS} from '../../chain/KeyPicker';
import PatternContour from '../PatternContour';
import WarmUpDisplay from '../WarmUpDisplay';
import RangePicker from './RangePicker';

const SPEED_OPTIONS = Object.keys(STEP_SEC_BY_SPEED).map(value => ({
  value,
  title: capitalize(value),
}));

const PATTERN_OPTIONS = WARM_UP_PATTERNS.map(({id, name, hint, semitones}) => ({
  value: id,
  title: name,
  subtitle: hint,
  leading: <PatternContour semitones={semitones} isCompact />,
}));

const WarmUpPanel = () => {
  const dispatch = useDispatch();
  const {key, noteRange, speed} = useSelector(selectWarmUpSettings);
  const {pattern, rootNotes, isKeyInRange} = useSelector(selectWarmUpPlan);
  const isSpeakerOutput = useSelector(selectIsSpeakerOutput);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const editWarmUp = changes => dispatch(warmUpEdited(changes));
  const lowNoteName = formatMidiNote(noteRange.lowNote);

  return (
    <>
      <WarmUpDisplay />
      <ListRow
        icon="stairs"
        title={pattern.name}
        subtitle={pattern.hint}
        label={`Pattern: ${pattern.name}. ${pattern.hint}`}
        trailingIcon="chevron-right"
        onPress={() => setOpenSheet('pattern')}
      />
      <ListRow
        icon="music-clef-treble"
        title={`${findVoiceName(noteRange) ?? 'Your range'}, starting in ${describeMidiNote(rootNotes[0]).name}`}
        subtitle={`${lowNoteName} to ${formatMidiNote(noteRange.highNote)}, a semitone at a time`}
        trailingIcon="chevron-right"
        onPress={() => setOpenSheet('range')}
      />
      <ChoiceGroup
        label="Speed"
        options={SPEED_OPTIONS}
        columnCount={SPEED_OPTIONS.length}
        value={speed}
        onChange={value => editWarmUp({speed: value})}
      />
      {isSpeakerOutput && (
        <Text variant="caption" isCentered>
          Use headphones, so that the mic hears only you.
        </Text>
      )}

      <OptionSheet
        isOpen={openSheet === 'pattern'}
        title="Pattern"
        options={PATTERN_OPTIONS}
        value={pattern.id}
        onChange={patternId => editWarmUp({patternId})}
        onClose={closeSheet}
      />
      <Sheet isOpen={openSheet === 'range'} title="Range" onClose={closeSheet}>
        <RangePicker
          noteRange={noteRange}
          onChange={value => editWarmUp({noteRange: value})}
        />
        <Section title="Starting key">
          <ChoiceGroup
            label="Starting key"
            options={KEY_OPTIONS}
            columnCount={6}
            value={key}
            onChange={value => editWarmUp({key: value})}
          />
        </Section>
        {!isKeyInRange && (
          <InlineNotice
            message={`In ${KEY_NAMES[key]} this pattern does not fit your range, so it starts on ${lowNoteName}.`}
          />
        )}
      </Sheet>
    </>
  );
};

export default WarmUpPanel;
