import {PRODUCT_IDS} from '../../../../domain/products';
import {Card, IconBadge, Row, Text} from '../../../common';
import ProductAction from '../ProductAction';
import SharedUnlockNote from '../SharedUnlockNote';
import styles from './style';

const ProductCard = ({product, price, isLead}) => (
  <Card isActive={isLead}>
    <Row style={styles.header}>
      <IconBadge icon={product.icon} isActive={isLead} />
      <Text variant="heading" role="heading" style={styles.name}>
        {product.name}
      </Text>
      <ProductAction product={product} price={price} />
    </Row>
    <Text style={styles.description}>{product.description}</Text>
    {product.id === PRODUCT_IDS.micModeling && <SharedUnlockNote />}
  </Card>
);

export default ProductCard;
