import {getProduct} from '../../../../domain/products';
import useOpenStore from '../../../../hooks/useOpenStore';
import {Screen, StatusView} from '../../../common';

/** Stands in for a screen whose unlock was withdrawn while it was open. */
const LockedScreen = ({title, productId}) => {
  const openStore = useOpenStore();
  return (
    <Screen title={title}>
      <StatusView
        icon="lock"
        title={`${getProduct(productId).name} is locked`}
        message="Everything you made with it is kept."
        actionTitle="Unlock"
        onAction={() => openStore(productId)}
      />
    </Screen>
  );
};

export default LockedScreen;
