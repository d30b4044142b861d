import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {memo} from 'react';
import {useSelector} from 'react-redux';
import {getRegionLength} from '../../../../domain/recorder/timeline';
import useServices from '../../../../hooks/useServices';
import {resolveClipPaths} from '../../../../stores/slices/recorder/engineSelectors';
import {selectMissingFilePaths} from '../../../../stores/slices/recorder/selectors';
import PeakBars, {getBarCount} from '../../../common/PeakBars';
import RegionOverlay from '../RegionOverlay';

const useWaveformBars = (clips, view, bucketCount) => {
  const {audio, files} = useServices();
  const {data = []} = useQuery({
    queryKey: ['waveform', clips.map(clip => clip.id), view, bucketCount],
    queryFn: async () => {
      const peaks = await audio.getWaveform({
        clips: resolveClipPaths(files, clips),
        ...view,
        bucketCount,
      });
      const framesPerBucket = getRegionLength(view) / bucketCount;
      return peaks.map((peak, index) => ({
        frame: view.startFrame + (index + 0.5) * framesPerBucket,
        peak,
      }));
    },
    enabled: bucketCount > 0,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return data;
};

/** Fills its parent with the outlines and the peaks of `clips`. A clip without its file is red. */
const Waveform = ({clips, view, width, color}) => {
  const missingFilePaths = useSelector(selectMissingFilePaths);
  const bars = useWaveformBars(clips, view, getBarCount(width));
  return (
    <>
      {clips.map(({id, filePath, startSample, lengthSamples}) => (
        <RegionOverlay
          key={id}
          kind={missingFilePaths.includes(filePath) ? 'missingClip' : 'clip'}
          region={{
            startFrame: startSample,
            endFrame: startSample + lengthSamples,
          }}
          view={view}
        />
      ))}
      <PeakBars bars={bars} view={view} width={width} color={color} />
    </>
  );
};

export default memo(Waveform);
