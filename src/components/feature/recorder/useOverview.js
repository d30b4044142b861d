import {useMemo, useState} from 'react';
import {useSelector} from 'react-redux';
import {getOverviewFrameCount} from '../../../domain/recorder/timeline';
import useAudioEvent from '../../../hooks/useAudioEvent';
import {
  selectEndFrame,
  selectIsRecording,
  selectSampleRate,
} from '../../../stores/slices/recorder/selectors';

/** Returns a view of the whole project, which widens in steps as a take outgrows it. */
const useOverview = () => {
  const sampleRate = useSelector(selectSampleRate);
  const projectEndFrame = useSelector(selectEndFrame);
  const isRecording = useSelector(selectIsRecording);
  const [takeEndFrame, setTakeEndFrame] = useState(0);
  const endFrame = getOverviewFrameCount(
    Math.max(projectEndFrame, takeEndFrame),
    sampleRate,
  );

  useAudioEvent('playhead', ({positionFrame}) => {
    if (isRecording && positionFrame >= endFrame) {
      setTakeEndFrame(positionFrame);
    }
  });
  if (!isRecording && takeEndFrame !== 0) {
    setTakeEndFrame(0);
  }

  return useMemo(() => ({startFrame: 0, endFrame}), [endFrame]);
};

export default useOverview;
