import OptionRow from '../OptionRow';
import Sheet from '../Sheet';

/** A sheet that chooses one of `options` ([{value, title, subtitle?, icon?}]) and closes. */
const OptionSheet = ({options, value, onChange, children, ...sheetProps}) => (
  <Sheet {...sheetProps}>
    {children}
    {options.map(({value: optionValue, ...rowProps}) => (
      <OptionRow
        key={String(optionValue)}
        {...rowProps}
        isSelected={optionValue === value}
        onPress={() => {
          onChange(optionValue);
          sheetProps.onClose();
        }}
      />
    ))}
  </Sheet>
);

export default OptionSheet;
