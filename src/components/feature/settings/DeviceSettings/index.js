import range from 'lodash/range';
import {useDispatch, useSelector} from 'react-redux';
import {INPUT_GAIN} from '../../../../domain/settings';
import {
  selectInputChannelCount,
  selectIsInputInUse,
  selectRoute,
} from '../../../../stores/slices/audio/selectors';
import {settingsChanged} from '../../../../stores/slices/settings';
import {
  Card,
  ChoiceGroup,
  ListRow,
  Section,
  Slider,
  Text,
} from '../../../common';
import InputMeter from '../../live/InputMeter';
import DeviceRow from '../DeviceRow';

const createChannelOptions = channelCount =>
  range(channelCount).map(index => ({
    value: index,
    title: `${index + 1}`,
    label: `Channel ${index + 1}`,
  }));

const DeviceSettings = () => {
  const dispatch = useDispatch();
  const settings = useSelector(state => state.settings);
  const devices = useSelector(state => state.audio.devices);
  const canSelectOutput = useSelector(
    state => state.audio.capabilities.canSelectOutput,
  );
  const route = useSelector(selectRoute);
  const channelCount = useSelector(selectInputChannelCount);
  const isRecording = useSelector(selectIsInputInUse);
  const createSetter = key => value =>
    dispatch(settingsChanged({[key]: value}));

  return (
    <Section title="Audio">
      <DeviceRow
        title="Input device"
        icon="microphone"
        activeDevice={route?.input}
        devices={devices.inputs}
        savedDeviceId={settings.inputDeviceId}
        onChange={createSetter('inputDeviceId')}
        disabled={isRecording}
      />
      <Card>
        {channelCount > 1 && (
          <>
            <Text variant="smallLabel">Channel for Live</Text>
            <ChoiceGroup
              label="Channel for Live"
              options={createChannelOptions(channelCount)}
              columnCount={Math.min(channelCount, 4)}
              value={
                settings.inputChannelIndex < channelCount
                  ? settings.inputChannelIndex
                  : 0
              }
              onChange={createSetter('inputChannelIndex')}
            />
          </>
        )}
        <Slider
          definition={INPUT_GAIN}
          value={settings.inputGainDb}
          onChange={createSetter('inputGainDb')}
        />
        <InputMeter />
      </Card>
      {canSelectOutput ? (
        <DeviceRow
          title="Output device"
          icon="headphones"
          activeDevice={route?.output}
          devices={devices.outputs}
          savedDeviceId={settings.outputDeviceId}
          onChange={createSetter('outputDeviceId')}
          disabled={isRecording}
        />
      ) : (
        <ListRow
          icon="headphones"
          title="Output device"
          subtitle={`${route?.output.name ?? 'Off'} · change it in Control Center`}
        />
      )}
    </Section>
  );
};

export default DeviceSettings;
