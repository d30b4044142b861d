import {useState} from 'react';
import {useSelector} from 'react-redux';
import {selectHasInput} from '../stores/slices/audio/selectors';

/** The state of a meter. It reads `silentReading` while the input is closed and no events arrive. */
const useInputReading = silentReading => {
  const hasInput = useSelector(selectHasInput);
  const [reading, setReading] = useState(silentReading);
  return [hasInput ? reading : silentReading, setReading];
};

export default useInputReading;
