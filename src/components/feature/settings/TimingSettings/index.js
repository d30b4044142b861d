import {useDispatch, useSelector} from 'react-redux';
import {formatCount, snapToStep} from '../../../../domain/parameters';
import {getRouteLatencyMs} from '../../../../domain/route';
import {
  BUFFER_FRAME_COUNTS,
  RECORDING_OFFSET,
} from '../../../../domain/settings';
import {
  selectIsInputInUse,
  selectManualOffsetMs,
  selectRoute,
} from '../../../../stores/slices/audio/selectors';
import {setManualOffset} from '../../../../stores/slices/audio/thunks';
import {settingsChanged} from '../../../../stores/slices/settings';
import {
  Card,
  ChoiceGroup,
  IconButton,
  Row,
  Section,
  Slider,
  Text,
} from '../../../common';

const BUFFER_OPTIONS = BUFFER_FRAME_COUNTS.map(frameCount => ({
  value: frameCount,
  title: `${frameCount}`,
  label: `${frameCount} frames`,
}));

const describeRoute = (route, requestedBufferFrames) =>
  [
    route.bufferFrames !== requestedBufferFrames &&
      `Device uses ${route.bufferFrames}`,
    `${Math.round(getRouteLatencyMs(route))} ms round trip`,
    formatCount(route.dropoutCount, 'dropout'),
  ]
    .filter(Boolean)
    .join(' · ');

const TimingSettings = () => {
  const dispatch = useDispatch();
  const route = useSelector(selectRoute);
  const bufferFrames = useSelector(state => state.settings.bufferFrames);
  const offsetMs = useSelector(selectManualOffsetMs);
  const isRecording = useSelector(selectIsInputInUse);
  const setOffset = nextOffsetMs =>
    dispatch(setManualOffset(snapToStep(RECORDING_OFFSET, nextOffsetMs)));

  return (
    <Section title="Timing">
      <Card>
        <Text variant="label">Buffer size</Text>
        <ChoiceGroup
          label="Buffer size"
          options={BUFFER_OPTIONS}
          columnCount={4}
          value={bufferFrames}
          disabled={isRecording}
          onChange={value => dispatch(settingsChanged({bufferFrames: value}))}
        />
        {route && (
          <Text variant="smallLabel" color="accentPale">
            {describeRoute(route, bufferFrames)}
          </Text>
        )}
        <Text variant="caption">
          Smaller is faster. Go up a size if you hear crackles.
        </Text>
      </Card>
      <Card>
        <Row isSpread>
          <Text variant="label">Recording offset</Text>
          <Row>
            <IconButton
              icon="minus"
              label="Decrease the offset by 1 ms"
              isFilled
              size={36}
              onPress={() => setOffset(offsetMs - 1)}
            />
            <IconButton
              icon="plus"
              label="Increase the offset by 1 ms"
              isFilled
              size={36}
              onPress={() => setOffset(offsetMs + 1)}
            />
          </Row>
        </Row>
        <Slider
          label="Recording offset"
          definition={RECORDING_OFFSET}
          value={offsetMs}
          onChange={setOffset}
        />
        <Text variant="caption">
          Takes and loops are lined up for you. If they still sound late on
          these devices, raise this.
        </Text>
      </Card>
    </Section>
  );
};

export default TimingSettings;
