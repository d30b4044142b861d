import ListRow from '../ListRow';
import Sheet from '../Sheet';

/** A sheet that chooses one of `options` ([{value, title, subtitle?, icon?}]) and closes. */
const OptionSheet = ({options, value, onChange, children, ...sheetProps}) => (
  <Sheet {...sheetProps}>
    {children}
    {options.map(({value: optionValue, ...rowProps}) => {
      const isSelected = optionValue === value;
      return (
        <ListRow
          key={String(optionValue)}
          {...rowProps}
          role="radio"
          aria-checked={isSelected}
          isSelected={isSelected}
          trailingIcon={isSelected && 'check-circle'}
          onPress={() => {
            onChange(optionValue);
            sheetProps.onClose();
          }}
        />
      );
    })}
  </Sheet>
);

export default OptionSheet;
