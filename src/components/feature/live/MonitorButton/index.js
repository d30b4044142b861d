import {useDispatch, useSelector} from 'react-redux';
import useDialogs from '../../../../hooks/useDialogs';
import {
  selectHasInput,
  selectIsMonitoring,
} from '../../../../stores/slices/audio/selectors';
import {settingsChanged} from '../../../../stores/slices/settings';
import {Button} from '../../../common';
import {selectOutputWarning} from '../outputWarnings';

const MonitorButton = ({style}) => {
  const dispatch = useDispatch();
  const {confirmAction} = useDialogs();
  const hasInput = useSelector(selectHasInput);
  const isMonitoring = useSelector(selectIsMonitoring);
  const warning = useSelector(selectOutputWarning);

  const toggleMonitor = async () => {
    const needsConfirmation = !isMonitoring && warning;
    if (
      !needsConfirmation ||
      (await confirmAction({
        title: warning.title,
        message: warning.message,
        confirmTitle: 'Turn on',
      }))
    ) {
      dispatch(settingsChanged({monitorOn: !isMonitoring}));
    }
  };

  return (
    <Button
      role="switch"
      aria-checked={isMonitoring}
      label="Monitor"
      title={isMonitoring ? 'Monitor on' : 'Monitor off'}
      icon={isMonitoring ? 'headphones' : 'headphones-off'}
      variant={isMonitoring ? 'primary' : 'secondary'}
      disabled={!hasInput}
      onPress={toggleMonitor}
      style={style}
    />
  );
};

export default MonitorButton;
