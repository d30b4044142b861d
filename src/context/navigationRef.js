import {createNavigationContainerRef} from '@react-navigation/native';

/** For components that are rendered outside the navigator. */
export default createNavigationContainerRef();
