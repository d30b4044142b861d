import {buildAddon} from '../../dev/addon/build';

export default buildAddon;
