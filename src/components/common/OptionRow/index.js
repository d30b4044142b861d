import ListRow from '../ListRow';

/** A ListRow that is one choice of several. */
const OptionRow = ({isSelected, ...props}) => (
  <ListRow
    role="radio"
    aria-checked={isSelected}
    isSelected={isSelected}
    trailingIcon={isSelected && 'check-circle'}
    {...props}
  />
);

export default OptionRow;
