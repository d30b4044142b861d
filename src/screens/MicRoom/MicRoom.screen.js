import {useSelector} from 'react-redux';
import {Chip, Screen} from '../../components/common';
import SoundCheckButton from '../../components/feature/live/SoundCheckButton';
import TrackMonitorNotice from '../../components/feature/live/TrackMonitorNotice';
import MicList from '../../components/feature/mics/MicList';
import MicModelCard from '../../components/feature/mics/MicModelCard';
import MicOfferCard from '../../components/feature/mics/MicOfferCard';
import SourceMicPicker from '../../components/feature/mics/SourceMicPicker';
import {PRODUCT_IDS} from '../../domain/products';
import useChain from '../../hooks/useChain';
import useOpenStore from '../../hooks/useOpenStore';
import {
  selectAccess,
  selectProductStatus,
} from '../../stores/slices/entitlements/selectors';

/** Edits the mic of the track `route.params.trackId`, or of the live chain without one. */
const MicRoomScreen = ({route}) => {
  const trackId = route.params?.trackId;
  const isLive = !trackId;
  const openStore = useOpenStore();
  const {chain, editChain, setSourceMic} = useChain(trackId);
  const {hasMicModeling} = useSelector(selectAccess);
  const isShared = useSelector(
    state => selectProductStatus(state, PRODUCT_IDS.micModeling) === 'shared',
  );

  return (
    <Screen
      title="Mic Room"
      headerRight={
        isShared && (
          <Chip
            icon="link-variant"
            title="Shared unlock"
            color="accentPale"
            onPress={() => openStore(PRODUCT_IDS.micModeling)}
          />
        )
      }
      footer={
        isLive && (
          <SoundCheckButton
            variant={hasMicModeling ? 'primary' : 'secondary'}
          />
        )
      }>
      {isLive && <TrackMonitorNotice />}
      {hasMicModeling ? (
        <>
          <MicModelCard
            chain={chain}
            editChain={editChain}
            canCompare={isLive}
          />
          <SourceMicPicker
            title={isLive ? 'I am singing into' : 'Recorded with'}
            value={chain.sourceMicId}
            onChange={setSourceMic}
          />
        </>
      ) : (
        <MicOfferCard micModelId={chain.micModelId} />
      )}
      <MicList trackId={trackId} selectedMicModelId={chain.micModelId} />
    </Screen>
  );
};

export default MicRoomScreen;
