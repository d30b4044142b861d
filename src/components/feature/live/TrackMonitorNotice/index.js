import {useSelector} from 'react-redux';
import {selectIsRecording} from '../../../../stores/slices/recorder/selectors';
import {InlineNotice} from '../../../common';

/** During a take the input runs through the armed tracks' chains, not through the live chain. */
const TrackMonitorNotice = () =>
  useSelector(selectIsRecording) && (
    <InlineNotice
      icon="record-circle-outline"
      message="The monitor plays your track’s own effects until this take ends."
    />
  );

export default TrackMonitorNotice;
