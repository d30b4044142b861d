import {keepPreviousData, useQuery} from '@tanstack/react-query';
import useServices from './useServices';

const POINT_COUNT = 241;

// 20 Hz to 20 kHz, at about 24 points an octave.
export const RESPONSE_FREQUENCIES_HZ = Array.from(
  {length: POINT_COUNT},
  (_, index) => 20 * 1000 ** (index / (POINT_COUNT - 1)),
);

const FLAT_RESPONSE_DB = RESPONSE_FREQUENCIES_HZ.map(() => 0);

/** Returns the gain in dB of the core's own filters at each of RESPONSE_FREQUENCIES_HZ. */
const useFrequencyResponse = (effectType, params) => {
  const {audio} = useServices();
  const {data = FLAT_RESPONSE_DB} = useQuery({
    queryKey: ['frequencyResponse', effectType, params],
    queryFn: () =>
      params
        ? audio.getFrequencyResponse({
            slot: {effectType, params},
            frequenciesHz: RESPONSE_FREQUENCIES_HZ,
          })
        : FLAT_RESPONSE_DB,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return data;
};

export default useFrequencyResponse;
