import xor from 'lodash/xor';
import {panelSettings, useValues} from '../../browser/state';
import {PanelSection, PanelSwitch} from '../parts';

const ACCESSORIES = [
  {id: 'headphones', label: 'Headphones'},
  {id: 'usbInterface', label: 'USB interface', hint: 'Two input channels'},
  {
    id: 'bluetoothHeadset',
    label: 'Bluetooth headset',
    hint: 'Delays what you hear',
  },
];

const DevicesSection = () => {
  const {accessoryIds} = useValues(panelSettings);
  return (
    <PanelSection title="Plugged in" icon="headphones">
      {ACCESSORIES.map(({id, ...props}) => (
        <PanelSwitch
          key={id}
          value={accessoryIds.includes(id)}
          onChange={() =>
            panelSettings.setValues({accessoryIds: xor(accessoryIds, [id])})
          }
          {...props}
        />
      ))}
    </PanelSection>
  );
};

export default DevicesSection;
