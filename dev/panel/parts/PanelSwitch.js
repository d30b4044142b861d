import {Toggle} from '../../../src/components/common';
import PanelRow from './PanelRow';

const PanelSwitch = ({label, hint, value, onChange}) => (
  <PanelRow label={label} hint={hint}>
    <Toggle label={label} value={value} onChange={onChange} />
  </PanelRow>
);

export default PanelSwitch;
