import {useContext} from 'react';
import DialogContext from '../context/DialogContext';

/**
 * confirmAction({title, message, confirmTitle, isDestructive?}) → Promise<boolean>
 * promptName({title, initialName?, confirmTitle?, schema?}) → Promise<string | null>
 */
const useDialogs = () => useContext(DialogContext);

export default useDialogs;
