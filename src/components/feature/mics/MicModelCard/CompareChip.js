import {useEffect} from 'react';
import {useDispatch} from 'react-redux';
import {micCompareChanged} from '../../../../stores/slices/live';
import {Chip} from '../../../common';

/** Takes the model out of the live chain while it is held. */
const CompareChip = ({isCompared, disabled}) => {
  const dispatch = useDispatch();

  // A chip that unmounts while held gets no onPressOut.
  useEffect(() => () => dispatch(micCompareChanged(false)), [dispatch]);

  return (
    <Chip
      title="Hold to compare"
      accessibilityHint="Double tap and hold to hear your voice with no model"
      isSelected={isCompared}
      disabled={disabled}
      onPressIn={() => dispatch(micCompareChanged(true))}
      onPressOut={() => dispatch(micCompareChanged(false))}
    />
  );
};

export default CompareChip;
