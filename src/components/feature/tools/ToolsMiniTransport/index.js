import {useDispatch, useSelector} from 'react-redux';
import {ROUTE_NAMES} from '../../../../constants/routeNames';
import {
  selectIsMetronomeOn,
  selectIsWarmUpOn,
  selectTempoBpm,
  selectWarmUpPlan,
} from '../../../../stores/slices/tools/selectors';
import {
  toggleMetronome,
  toggleWarmUp,
} from '../../../../stores/slices/tools/thunks';
import {MiniTransport} from '../../../common';

const TOOLS = [
  {
    icon: 'stairs',
    title: 'Warm-up',
    selectIsOn: selectIsWarmUpOn,
    selectDetail: state => selectWarmUpPlan(state).pattern.name,
    toggleTool: toggleWarmUp,
  },
  {
    icon: 'metronome',
    title: 'Click',
    selectIsOn: selectIsMetronomeOn,
    selectDetail: state => `${selectTempoBpm(state)} BPM`,
    toggleTool: toggleMetronome,
    // That tab has its own switch for the click, which this bar would push from under the finger.
    hiddenTabName: ROUTE_NAMES.looper,
  },
];

const ToolsMiniTransport = ({activeTabName, onOpen}) => {
  const dispatch = useDispatch();
  const tool = useSelector(state =>
    TOOLS.find(({selectIsOn}) => selectIsOn(state)),
  );
  const detail = useSelector(state => tool?.selectDetail(state));

  return tool && tool.hiddenTabName !== activeTabName ? (
    <MiniTransport
      icon={tool.icon}
      title={tool.title}
      stopLabel={`Stop the ${tool.title.toLowerCase()}`}
      onOpen={onOpen}
      onStop={() => dispatch(tool.toggleTool())}
      detail={detail}
    />
  ) : null;
};

export default ToolsMiniTransport;
