import {useDispatch, useSelector} from 'react-redux';
import {
  selectIsMetronomeOn,
  selectIsWarmUpOn,
  selectTempoBpm,
  selectWarmUpPlan,
} from '../../../../stores/slices/tools/selectors';
import {stopTools} from '../../../../stores/slices/tools/thunks';
import {MiniTransport} from '../../../common';

const selectTitle = state =>
  [
    selectIsWarmUpOn(state) && selectWarmUpPlan(state).pattern.name,
    selectIsMetronomeOn(state) && `Metronome at ${selectTempoBpm(state)} BPM`,
  ]
    .filter(Boolean)
    .join(' · ');

const ToolsMiniTransport = ({onOpen}) => {
  const dispatch = useDispatch();
  const title = useSelector(selectTitle);
  const isWarmUpOn = useSelector(selectIsWarmUpOn);

  return title ? (
    <MiniTransport
      icon={isWarmUpOn ? 'stairs' : 'metronome'}
      title={title}
      stopLabel={`Stop ${title}`}
      onOpen={onOpen}
      onStop={() => dispatch(stopTools())}
    />
  ) : null;
};

export default ToolsMiniTransport;
