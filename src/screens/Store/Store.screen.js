import {useQuery} from '@tanstack/react-query';
import {useDispatch, useSelector} from 'react-redux';
import {
  Chip,
  InlineNotice,
  ListRow,
  Screen,
  Section,
  Text,
} from '../../components/common';
import ProductAction from '../../components/feature/store/ProductAction';
import ProductCard from '../../components/feature/store/ProductCard';
import {getProduct, PRODUCT_IDS, PRODUCTS} from '../../domain/products';
import useOnUnlock from '../../hooks/useOnUnlock';
import useServices from '../../hooks/useServices';
import {selectIsRestoring} from '../../stores/slices/entitlements/selectors';
import {restorePurchases} from '../../stores/slices/entitlements/thunks';
import styles from './Store.style';

const SECTION_TITLES = {
  mics: 'Microphones',
  studio: 'Studio',
  effects: 'Effects',
};

const listSections = leadProduct =>
  Object.entries(SECTION_TITLES)
    .map(([group, title]) => ({
      title,
      products: PRODUCTS.filter(
        product => product.group === group && product !== leadProduct,
      ),
    }))
    .filter(section => section.products.length > 0);

const StoreScreen = ({navigation, route}) => {
  const requestedProductId = route.params?.productId;
  const leadProduct = getProduct(requestedProductId ?? PRODUCT_IDS.micModeling);
  const dispatch = useDispatch();
  const {purchases} = useServices();
  const isRestoring = useSelector(selectIsRestoring);
  const {
    data: listings,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['products'],
    queryFn: purchases.listProducts,
  });

  useOnUnlock(requestedProductId, navigation.goBack);

  const getPrice = product =>
    listings?.find(listing => listing.productId === product.id)?.price;

  const handleRestore = () => {
    refetch();
    dispatch(restorePurchases());
  };

  const renderProduct = product =>
    // Only a card has room to explain the shared unlock.
    product.id === PRODUCT_IDS.micModeling ? (
      <ProductCard
        key={product.id}
        product={product}
        price={getPrice(product)}
      />
    ) : (
      <ListRow
        key={product.id}
        icon={product.icon}
        title={product.name}
        subtitle={product.tagline}
        trailing={<ProductAction product={product} price={getPrice(product)} />}
      />
    );

  return (
    <Screen
      title="Store"
      headerRight={
        <Chip
          icon="restore"
          title={isRestoring ? 'Restoring…' : 'Restore'}
          disabled={isRestoring}
          onPress={handleRestore}
        />
      }>
      {isError && (
        <InlineNotice
          icon="cloud-off-outline"
          message="The store is out of reach. What you own keeps working."
          actionTitle="Retry"
          onAction={() => refetch()}
        />
      )}
      <ProductCard isLead product={leadProduct} price={getPrice(leadProduct)} />
      {listSections(leadProduct).map(({title, products}) => (
        <Section key={title} title={title}>
          {products.map(renderProduct)}
        </Section>
      ))}
      <Text variant="caption" isCentered style={styles.footnote}>
        Each unlock is a one-time purchase and works offline.
      </Text>
    </Screen>
  );
};

export default StoreScreen;
