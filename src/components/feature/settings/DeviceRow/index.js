import {useState} from 'react';
import {ListRow, OptionSheet} from '../../../common';

const KIND_ICONS = {
  builtIn: 'cellphone',
  wired: 'headphones',
  usb: 'usb',
  bluetooth: 'bluetooth-audio',
  other: 'speaker',
};

const AUTOMATIC_OPTION = {
  value: null,
  icon: 'auto-fix',
  title: 'Automatic',
  subtitle: 'Follows what you plug in',
};

const describeChoice = (devices, savedDeviceId) => {
  if (savedDeviceId === null) {
    return ' · automatic';
  }
  return devices.some(device => device.id === savedDeviceId)
    ? ''
    : ' · your saved device is not connected';
};

/** Shows the device in use for one direction, and lets the user choose another. */
const DeviceRow = ({
  title,
  icon,
  activeDevice,
  devices,
  savedDeviceId,
  onChange,
  disabled,
}) => {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const deviceOptions = devices.map(({id, name, kind}) => ({
    value: id,
    title: name,
    icon: KIND_ICONS[kind],
  }));

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        subtitle={`${activeDevice?.name ?? 'Off'}${describeChoice(devices, savedDeviceId)}`}
        trailingIcon="chevron-down"
        disabled={disabled}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        isOpen={isSheetOpen}
        title={title}
        options={[AUTOMATIC_OPTION, ...deviceOptions]}
        value={savedDeviceId}
        onChange={onChange}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
};

export default DeviceRow;
