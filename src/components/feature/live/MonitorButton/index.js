import {useDispatch, useSelector} from 'react-redux';
import useDialogs from '../../../../hooks/useDialogs';
import {
  selectHasInput,
  selectIsMonitoring,
} from '../../../../stores/slices/audio/selectors';
import {settingsChanged} from '../../../../stores/slices/settings';
import {Button, IconButton} from '../../../common';
import {selectOutputWarning} from '../outputWarnings';

const MonitorButton = ({isCompact, style}) => {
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

  const switchProps = {
    role: 'switch',
    'aria-checked': isMonitoring,
    label: 'Monitor',
    icon: isMonitoring ? 'headphones' : 'headphones-off',
    disabled: !hasInput,
    onPress: toggleMonitor,
    style,
  };
  return isCompact ? (
    <IconButton {...switchProps} isFilled isActive={isMonitoring} />
  ) : (
    <Button
      {...switchProps}
      title={isMonitoring ? 'Monitor on' : 'Monitor off'}
      variant={isMonitoring ? 'primary' : 'secondary'}
    />
  );
};

export default MonitorButton;
