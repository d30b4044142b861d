import times from 'lodash/times';
import {useDispatch, useSelector} from 'react-redux';
import {
  Button,
  CompactTextArea,
  IconButton,
  InlineNotice,
  Screen,
} from '../../components/common';
import AudioFaultNotice from '../../components/feature/live/AudioFaultNotice';
import LiveFavorites from '../../components/feature/live/LiveFavorites';
import LooperOffer from '../../components/feature/looper/LooperOffer';
import LooperTransport from '../../components/feature/looper/LooperTransport';
import LoopLane from '../../components/feature/looper/LoopLane';
import LoopTempoChip from '../../components/feature/looper/LoopTempoChip';
import {LANE_COUNT} from '../../domain/looper';
import {PRODUCT_IDS} from '../../domain/products';
import useOpenStore from '../../hooks/useOpenStore';
import {
  selectHasInput,
  selectIsSpeakerOutput,
} from '../../stores/slices/audio/selectors';
import {selectAccess} from '../../stores/slices/entitlements/selectors';
import {selectHasLoop} from '../../stores/slices/looper/selectors';
import {clearAllLanes} from '../../stores/slices/looper/thunks';

const LooperScreen = () => {
  const dispatch = useDispatch();
  const openStore = useOpenStore();
  const {hasLooper} = useSelector(selectAccess);
  const hasLoop = useSelector(selectHasLoop);
  const canRecordSpeaker = useSelector(
    state => selectHasInput(state) && selectIsSpeakerOutput(state),
  );

  if (!hasLooper) {
    return (
      <Screen
        title="Looper"
        footer={
          <Button
            variant="primary"
            icon="lock-open-variant"
            title="Unlock the looper"
            onPress={() => openStore(PRODUCT_IDS.looper)}
          />
        }>
        <LooperOffer />
      </Screen>
    );
  }

  return (
    <Screen
      title="Looper"
      headerRight={
        <>
          {/* Not at the edge, where a late tap on a toast's close button would land. */}
          <IconButton
            icon="delete-sweep-outline"
            label="Clear all lanes"
            disabled={!hasLoop}
            onPress={() => dispatch(clearAllLanes())}
          />
          <LoopTempoChip />
        </>
      }
      footer={<LooperTransport />}>
      <AudioFaultNotice />
      {canRecordSpeaker && (
        <InlineNotice
          icon="volume-high"
          message="Use headphones, or the mic records the speaker."
        />
      )}
      <CompactTextArea>
        {times(LANE_COUNT, index => (
          <LoopLane key={index} index={index} />
        ))}
      </CompactTextArea>
      <LiveFavorites />
    </Screen>
  );
};

export default LooperScreen;
