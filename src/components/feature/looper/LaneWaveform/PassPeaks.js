import {useRef, useState} from 'react';
import useAudioEvent from '../../../../hooks/useAudioEvent';
import useHeardAudioEvent from '../../../../hooks/useHeardAudioEvent';
import {convertDbToGain} from '../../../../utils/decibels';
import LoopPeaks from './LoopPeaks';

const PEAK_COUNT = 96;

/** Draws the input level behind the playhead while a pass records. */
const PassPeaks = ({beatCount, width}) => {
  const [peaks, setPeaks] = useState(() => Array(PEAK_COUNT).fill(0));
  // The peaks since the last drawn one. The newest is kept, because positions can outpace levels.
  const inputPeaks = useRef([0]);
  const lastIndex = useRef(null);

  useAudioEvent('level', ({inputPeakDb}) => {
    inputPeaks.current.push(convertDbToGain(inputPeakDb));
  });
  useHeardAudioEvent('loopPosition', ({positionBeats}) => {
    const index = Math.floor(((positionBeats / beatCount) % 1) * PEAK_COUNT);
    if (index === lastIndex.current) {
      return;
    }
    const previousIndex = lastIndex.current ?? index;
    const peak = Math.max(...inputPeaks.current);
    lastIndex.current = index;
    inputPeaks.current = inputPeaks.current.slice(-1);
    if (index < previousIndex) {
      setPeaks(Array(PEAK_COUNT).fill(0));
    } else if (previousIndex >= 0) {
      setPeaks(previous => [...previous].fill(peak, previousIndex, index));
    }
  });

  return <LoopPeaks peaks={peaks} width={width} color="danger" />;
};

export default PassPeaks;
