import xor from 'lodash/xor';
import {useDispatch, useSelector} from 'react-redux';
import {selectIsInputInUse} from '../../../../stores/slices/audio/selectors';
import {settingsChanged} from '../../../../stores/slices/settings';
import {ListRow, Section, Toggle} from '../../../common';

const ROUTING_TEXT = {
  mixWithOthers: {
    title: 'Mix with other apps',
    subtitle: 'Lets a music player keep playing while you sing',
  },
  interAppAudio: {
    title: 'Inter-App Audio',
    subtitle: 'Lets a routing host load Emberlark as an effect',
  },
  playbackCapture: {
    title: 'Allow playback capture',
    subtitle: 'Lets recording and streaming apps capture your sound',
  },
};

const RoutingSettings = () => {
  const dispatch = useDispatch();
  const supportedOptions = useSelector(
    state => state.audio.capabilities.routingOptions,
  );
  const enabledOptions = useSelector(state => state.settings.routingOptions);
  const isRecording = useSelector(selectIsInputInUse);
  if (supportedOptions.length === 0) {
    return null;
  }

  return (
    <Section title="Other apps">
      {supportedOptions.map(option => (
        <ListRow
          key={option}
          {...ROUTING_TEXT[option]}
          trailing={
            <Toggle
              label={ROUTING_TEXT[option].title}
              value={enabledOptions.includes(option)}
              disabled={isRecording}
              onChange={() =>
                dispatch(
                  settingsChanged({
                    routingOptions: xor(enabledOptions, [option]),
                  }),
                )
              }
            />
          }
        />
      ))}
    </Section>
  );
};

export default RoutingSettings;
