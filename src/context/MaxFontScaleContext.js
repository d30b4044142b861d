import {createContext} from 'react';
import {maxFontScales} from '../constants/theme';

/** The most that the system's text size may enlarge the text below a provider. */
export default createContext(maxFontScales.content);
