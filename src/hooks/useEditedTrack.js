import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {recorderStateChanged} from '../stores/slices/recorder';
import {selectUnlockedTrack} from '../stores/slices/recorder/selectors';

/**
 * Returns a track, or undefined if it is locked, and keeps it from freezing by itself while the
 * calling screen is open.
 */
const useEditedTrack = trackId => {
  const dispatch = useDispatch();
  useEffect(() => {
    dispatch(recorderStateChanged({editingTrackId: trackId}));
    return () => dispatch(recorderStateChanged({editingTrackId: null}));
  }, [dispatch, trackId]);
  return useSelector(state => selectUnlockedTrack(state, trackId));
};

export default useEditedTrack;
