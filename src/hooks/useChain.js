import {useDispatch, useSelector} from 'react-redux';
import {chainEdited} from '../stores/actions';
import {setSourceMic} from '../stores/slices/audio/thunks';
import {selectEffectiveLiveChain} from '../stores/slices/live/selectors';
import {selectTrackChain} from '../stores/slices/recorder/selectors';

/**
 * Reads and edits a track's chain, or the live chain if `trackId` is undefined. `chain` is
 * {slots, micModelId, micSettings, sourceMicId}, and `editChain` takes an edit for applyChainEdit.
 */
const useChain = trackId => {
  const dispatch = useDispatch();
  const chain = useSelector(state =>
    trackId
      ? selectTrackChain(state, trackId)
      : selectEffectiveLiveChain(state),
  );
  const editChain = edit => dispatch(chainEdited({trackId, edit}));

  return {
    chain,
    editChain,
    // On Live the source mic belongs to the input device; a track keeps its own.
    setSourceMic: sourceMicId =>
      trackId
        ? editChain({type: 'setSourceMic', sourceMicId})
        : dispatch(setSourceMic(sourceMicId)),
  };
};

export default useChain;
