import {panelSettings, useValues} from '../../browser/state';
import {PanelSwitch} from '../parts';

/** A switch for the Boolean `name` in `state`. */
const SettingSwitch = ({name, state = panelSettings, ...props}) => {
  const values = useValues(state);
  return (
    <PanelSwitch
      value={values[name]}
      onChange={value => state.setValues({[name]: value})}
      {...props}
    />
  );
};

export default SettingSwitch;
