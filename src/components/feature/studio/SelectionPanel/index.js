import {keepPreviousData, useQuery} from '@tanstack/react-query';
import round from 'lodash/round';
import {View} from 'react-native';
import {useDispatch} from 'react-redux';
import {formatNumber} from '../../../../domain/parameters';
import {
  getClipsEndFrame,
  isSilentPeak,
} from '../../../../domain/recorder/clips';
import {measurePeak} from '../../../../stores/slices/recorder/editThunks';
import {convertGainToDb} from '../../../../utils/decibels';
import {Card, Chip, Row, Text} from '../../../common';
import RegionFields from '../../timeline/RegionFields';
import styles from './style';

const EDGE_NAMES = ['From', 'To'];

const formatPeak = peak =>
  isSilentPeak(peak)
    ? 'Silent'
    : `Peak ${formatNumber(round(convertGainToDb(peak), 1))} dBFS`;

const usePeak = (track, region) => {
  const dispatch = useDispatch();
  return useQuery({
    queryKey: ['peak', track.clips.map(clip => clip.id), region],
    queryFn: () => dispatch(measurePeak({trackId: track.id, region})),
    placeholderData: keepPreviousData,
    gcTime: 0,
  }).data;
};

/** The times and the peak of the selection, or of the whole track while nothing is selected. */
const SelectionPanel = ({track, selection, onSelect}) => {
  const trackRegion = {startFrame: 0, endFrame: getClipsEndFrame(track.clips)};
  const region = selection ?? trackRegion;
  const peak = usePeak(track, region);

  return (
    <Card style={styles.card}>
      <Row>
        <View style={styles.title}>
          <Text variant="label">{selection ? 'Selection' : 'Whole track'}</Text>
          <Text variant="caption" color="accentPale" aria-live="polite">
            {peak === undefined ? 'Measuring the peak' : formatPeak(peak)}
          </Text>
        </View>
        <Chip
          title={selection ? 'Deselect' : 'Select all'}
          disabled={!selection && trackRegion.endFrame === 0}
          onPress={() => onSelect(selection ? null : trackRegion)}
        />
      </Row>
      <RegionFields
        edgeNames={EDGE_NAMES}
        region={region}
        decimalCount={2}
        onChange={onSelect}
      />
    </Card>
  );
};

export default SelectionPanel;
