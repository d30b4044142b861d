import {PortalProvider} from '@gorhom/portal';
import {useCallback, useState} from 'react';
import {View} from 'react-native';
import SheetContext from '../../../context/SheetContext';
import styles from './style';

/** Shows sheets above `children`, which it hides from screen readers meanwhile. */
const SheetProvider = ({children}) => {
  const [openCount, setOpenCount] = useState(0);

  const registerOpenSheet = useCallback(() => {
    setOpenCount(count => count + 1);
    return () => setOpenCount(count => count - 1);
  }, []);

  // Android ignores a sheet's aria-modal.
  return (
    <SheetContext value={registerOpenSheet}>
      <PortalProvider>
        <View
          aria-hidden={openCount > 0}
          collapsable={false}
          style={styles.fill}>
          {children}
        </View>
      </PortalProvider>
    </SheetContext>
  );
};

export default SheetProvider;
