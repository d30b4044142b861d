import {Card, Icon, Row, Text} from '../../../src/components/common';
import styles from './style';

const PanelSection = ({title, icon, children}) => (
  <Card role="group" aria-label={title} style={styles.section}>
    <Row>
      <Icon name={icon} color="accentLight" />
      <Text variant="heading">{title}</Text>
    </Row>
    {children}
  </Card>
);

export default PanelSection;
