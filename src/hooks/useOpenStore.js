import {useNavigation} from '@react-navigation/native';
import {ROUTE_NAMES} from '../constants/routeNames';

/** Returns openStore(productId), which opens the Store with that product first. */
const useOpenStore = () => {
  const navigation = useNavigation();
  return productId => navigation.navigate(ROUTE_NAMES.store, {productId});
};

export default useOpenStore;
