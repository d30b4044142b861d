import {useRef, useState} from 'react';
import {getRegionLength} from '../../../../domain/recorder/timeline';
import useAudioEvent from '../../../../hooks/useAudioEvent';
import {convertDbToGain} from '../../../../utils/decibels';
import PeakBars, {getBarCount} from '../../../common/PeakBars';
import RegionOverlay from '../../timeline/RegionOverlay';
import useArmedLevel from './useArmedLevel';

/** Returns one bar for each `framesPerBar`, with the highest peak of the bars that fall in it. */
const mergeBars = (bars, framesPerBar) => {
  const peaksByIndex = new Map();
  bars.forEach(({frame, peak}) => {
    const index = Math.floor(frame / framesPerBar);
    peaksByIndex.set(index, Math.max(peak, peaksByIndex.get(index) ?? 0));
  });
  return [...peaksByIndex].map(([index, peak]) => ({
    frame: (index + 0.5) * framesPerBar,
    peak,
  }));
};

/** Draws a take from its input levels while its file is still being written. */
const GrowingTake = ({trackIndex, startFrame, endFrame, view, width}) => {
  const positionFrameRef = useRef(0);
  const [bars, setBars] = useState([]);

  useAudioEvent('playhead', ({positionFrame}) => {
    positionFrameRef.current = positionFrame;
  });
  useArmedLevel(trackIndex, peakDb => {
    const frame = positionFrameRef.current;
    if (frame > startFrame && frame < endFrame) {
      const bar = {frame, peak: convertDbToGain(peakDb)};
      const framesPerBar = getRegionLength(view) / getBarCount(width);
      setBars(previousBars => mergeBars([...previousBars, bar], framesPerBar));
    }
  });

  return (
    <>
      <RegionOverlay
        kind="clip"
        region={{startFrame, endFrame: bars.at(-1)?.frame ?? startFrame}}
        view={view}
      />
      <PeakBars bars={bars} view={view} width={width} color="danger" />
    </>
  );
};

export default GrowingTake;
