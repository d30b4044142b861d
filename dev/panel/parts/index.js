export {default as PanelRow} from './PanelRow';
export {default as PanelSection} from './PanelSection';
export {default as PanelSwitch} from './PanelSwitch';
