import {useEffect, useRef} from 'react';
import {useSelector} from 'react-redux';
import {selectIsProductUnlocked} from '../stores/slices/entitlements/selectors';

/** Calls `onUnlock` when `productId` goes from locked to unlocked. */
const useOnUnlock = (productId, onUnlock) => {
  const isUnlocked = useSelector(state =>
    selectIsProductUnlocked(state, productId),
  );
  const wasUnlockedRef = useRef(isUnlocked);

  useEffect(() => {
    if (isUnlocked && !wasUnlockedRef.current) {
      onUnlock();
    }
    wasUnlockedRef.current = isUnlocked;
  }, [isUnlocked, onUnlock]);
};

export default useOnUnlock;
