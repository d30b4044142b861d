import {ActivityIndicator, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {colors} from '../../../../constants/theme';
import {
  selectBuyingProductId,
  selectProductStatus,
} from '../../../../stores/slices/entitlements/selectors';
import {buyProduct} from '../../../../stores/slices/entitlements/thunks';
import {Chip, Pill} from '../../../common';
import styles from './style';

const UNLOCKED_PILL_PROPS = {
  owned: {title: 'Owned'},
  shared: {title: 'Shared', icon: 'check'},
  included: {title: 'Included'},
};

/** A product's buy button, or how it is unlocked. `price` is undefined until the store gives one. */
const ProductAction = ({product, price}) => {
  const dispatch = useDispatch();
  const status = useSelector(state => selectProductStatus(state, product.id));
  const buyingProductId = useSelector(selectBuyingProductId);

  if (status in UNLOCKED_PILL_PROPS) {
    return (
      <View accessible role="status" aria-label={`${product.name}: ${status}`}>
        <Pill {...UNLOCKED_PILL_PROPS[status]} color="success" />
      </View>
    );
  }
  if (buyingProductId === product.id) {
    return (
      <ActivityIndicator
        aria-label={`Buying ${product.name}`}
        color={colors.accentLight}
        style={styles.spinner}
      />
    );
  }

  const buyProps = {
    disabled: buyingProductId !== null,
    onPress: () => dispatch(buyProduct(product.id)),
  };
  // A pending product can be bought again, since an Ask to Buy request lapses without notice.
  return status === 'pending' ? (
    <Chip
      title="Pending"
      label={`${product.name}: pending`}
      color="accentPale"
      accessibilityHint="Asks the store again"
      {...buyProps}
    />
  ) : (
    <Chip
      isSelected
      title={price ?? 'Buy'}
      label={price ? `Buy ${product.name} for ${price}` : `Buy ${product.name}`}
      {...buyProps}
    />
  );
};

export default ProductAction;
