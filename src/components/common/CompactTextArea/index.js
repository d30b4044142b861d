import {maxFontScales} from '../../../constants/theme';
import MaxFontScaleContext from '../../../context/MaxFontScaleContext';

/** Limits how far the text in `children` grows, where it has no room to wrap or scroll. */
const CompactTextArea = ({children}) => (
  <MaxFontScaleContext value={maxFontScales.compact}>
    {children}
  </MaxFontScaleContext>
);

export default CompactTextArea;
