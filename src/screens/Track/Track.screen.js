import {useDispatch, useSelector} from 'react-redux';
import {
  Card,
  InlineNotice,
  ListRow,
  Screen,
  Section,
  Slider,
  Text,
} from '../../components/common';
import ChainPanel from '../../components/feature/chain/ChainPanel';
import FreezeChip from '../../components/feature/recorder/FreezeChip';
import Transport from '../../components/feature/recorder/Transport';
import LockedScreen from '../../components/feature/store/LockedScreen';
import PlayheadTime from '../../components/feature/timeline/PlayheadTime';
import {PRODUCT_IDS} from '../../domain/products';
import {hasClips, isFollowingLive} from '../../domain/recorder/project';
import {TEMPO} from '../../domain/settings';
import useEditedTrack from '../../hooks/useEditedTrack';
import {projectChanged} from '../../stores/slices/recorder';
import {selectProject} from '../../stores/slices/recorder/selectors';
import {copyLiveChain} from '../../stores/slices/recorder/trackThunks';

const TrackScreen = ({route}) => {
  const dispatch = useDispatch();
  const track = useEditedTrack(route.params.trackId);
  const bpm = useSelector(state => selectProject(state).bpm);
  if (!track) {
    return <LockedScreen title="Track" productId={PRODUCT_IDS.recorder} />;
  }

  return (
    <Screen
      title={track.name}
      headerRight={<PlayheadTime variant="label" />}
      footer={<Transport />}>
      <Section title="Effects">
        <ChainPanel trackId={track.id} />
      </Section>
      {isFollowingLive(track) ? (
        <InlineNotice
          icon="link-variant"
          message="This track follows your Live sound until you record on it or change it here."
        />
      ) : (
        <ListRow
          icon="microphone-variant"
          title="Use my Live sound"
          subtitle="Copies Live’s effects and mic to this track"
          onPress={() => dispatch(copyLiveChain(track.id))}
        />
      )}
      {hasClips(track) && (
        <>
          <ListRow
            title="Save processing power"
            subtitle="A track freezes by itself when you leave it alone. Any change unfreezes it."
            trailing={<FreezeChip track={track} />}
          />
          <Card>
            <Slider
              definition={TEMPO}
              label="Project tempo"
              value={bpm}
              onChange={value => dispatch(projectChanged({bpm: value}))}
            />
            <Text variant="caption">
              Synced delays on every track follow the project’s tempo.
            </Text>
          </Card>
        </>
      )}
    </Screen>
  );
};

export default TrackScreen;
