import {getMicModel} from '../../../../domain/mics';
import {getProduct, PRODUCT_IDS} from '../../../../domain/products';
import useOpenStore from '../../../../hooks/useOpenStore';
import {Button, Card, Row, Text} from '../../../common';
import MicDrawing from '../MicDrawing';
import styles from './style';

const SHOWCASE_MIC_MODEL_IDS = [
  'stageBall',
  'velvetTube',
  'ballroomRibbon',
  'amberTube',
  'goldPrism',
];

/** Heads the Mic Room while mic modeling is locked. `micModelId` is the chain's bypassed model. */
const MicOfferCard = ({micModelId}) => {
  const openStore = useOpenStore();
  const model = getMicModel(micModelId);

  return (
    <Card isActive style={styles.card}>
      <Row style={styles.showcase}>
        {SHOWCASE_MIC_MODEL_IDS.map(id => (
          <MicDrawing key={id} micModelId={id} height={78} />
        ))}
      </Row>
      <Text isCentered>
        {model
          ? `${model.name} is bypassed until mic modeling is unlocked.`
          : getProduct(PRODUCT_IDS.micModeling).description}
      </Text>
      <Button
        variant="primary"
        icon="lock-open-variant"
        title="Unlock mic modeling"
        onPress={() => openStore(PRODUCT_IDS.micModeling)}
      />
      <Text variant="caption" isCentered>
        Own them in Emberlark Mics? No need to pay again.
      </Text>
    </Card>
  );
};

export default MicOfferCard;
