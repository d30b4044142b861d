import range from 'lodash/range';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {sizes} from '../../../../constants/theme';
import {CLICK_VOLUME, getTempoMarking} from '../../../../domain/metronome';
import {BEATS_PER_BAR, TEMPO} from '../../../../domain/settings';
import {selectIsLoopRunning} from '../../../../stores/slices/looper/selectors';
import {settingsChanged} from '../../../../stores/slices/settings';
import {toolsChanged} from '../../../../stores/slices/tools';
import {
  selectClickVolume,
  selectTempo,
} from '../../../../stores/slices/tools/selectors';
import {
  Card,
  ChoiceGroup,
  IconButton,
  InlineNotice,
  Row,
  Slider,
  Text,
} from '../../../common';
import BeatLights from '../BeatLights';
import styles from './style';

const BEAT_OPTIONS = range(BEATS_PER_BAR.min, BEATS_PER_BAR.max + 1).map(
  value => ({value, title: String(value), label: `${value} beats`}),
);

const MetronomePanel = () => {
  const dispatch = useDispatch();
  const {bpm, beatsPerBar} = useSelector(selectTempo);
  const isTempoHeld = useSelector(selectIsLoopRunning);
  const clickVolume = useSelector(selectClickVolume);
  const setBpm = metronomeBpm => dispatch(settingsChanged({metronomeBpm}));

  return (
    <>
      {isTempoHeld && (
        <InlineNotice
          icon="repeat"
          message="The tempo is held to your loop, so the click stays in time. Stop the loop to change it."
        />
      )}
      <Card style={styles.tempoCard}>
        <BeatLights beatsPerBar={beatsPerBar} />
        <Row isSpread style={styles.readout}>
          <IconButton
            icon="minus"
            label="Slower"
            isFilled
            size={sizes.button}
            disabled={isTempoHeld || bpm === TEMPO.min}
            onPress={() => setBpm(bpm - 1)}
          />
          <View accessible>
            <Text
              variant="display"
              isCentered
              allowFontScaling={false}
              style={styles.bpm}>
              {bpm}
            </Text>
            <Text color="accentPale" isCentered>
              {getTempoMarking(bpm)}
            </Text>
          </View>
          <IconButton
            icon="plus"
            label="Faster"
            isFilled
            size={sizes.button}
            disabled={isTempoHeld || bpm === TEMPO.max}
            onPress={() => setBpm(bpm + 1)}
          />
        </Row>
        <Slider
          definition={TEMPO}
          value={bpm}
          disabled={isTempoHeld}
          onChange={setBpm}
        />
      </Card>
      <Card style={styles.clickCard}>
        <Text variant="caption">{BEATS_PER_BAR.label}</Text>
        <ChoiceGroup
          label={BEATS_PER_BAR.label}
          options={BEAT_OPTIONS}
          columnCount={BEAT_OPTIONS.length}
          value={beatsPerBar}
          disabled={isTempoHeld}
          onChange={value => dispatch(settingsChanged({beatsPerBar: value}))}
        />
        <Slider
          definition={CLICK_VOLUME}
          label="Click volume"
          value={clickVolume}
          onChange={value => dispatch(toolsChanged({clickVolume: value}))}
        />
      </Card>
    </>
  );
};

export default MetronomePanel;
