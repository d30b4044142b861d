import {useState} from 'react';
import {TextField} from '../../../src/components/common';
import {panelSettings} from '../../browser/state';

/** A field for the integer setting `name`. Text that is out of range leaves the setting as it was. */
const NumberSetting = ({name, min = 0, max = 127, ...props}) => {
  const [text, setText] = useState(String(panelSettings.getValues()[name]));
  const isValid = candidate =>
    /^\d+$/.test(candidate) &&
    Number(candidate) >= min &&
    Number(candidate) <= max;

  const changeText = nextText => {
    setText(nextText);
    if (isValid(nextText)) {
      panelSettings.setValues({[name]: Number(nextText)});
    }
  };

  return (
    <TextField
      inputMode="numeric"
      value={text}
      onChangeText={changeText}
      error={isValid(text) ? null : `Use ${min} to ${max}`}
      {...props}
    />
  );
};

export default NumberSetting;
