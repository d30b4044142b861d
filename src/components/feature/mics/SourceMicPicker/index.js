import {useState} from 'react';
import {getSourceMic, SOURCE_MICS} from '../../../../domain/mics';
import {Card, Icon, OptionSheet, Row, Text, Touchable} from '../../../common';
import styles from './style';

const SOURCE_MIC_OPTIONS = SOURCE_MICS.map(({id, icon, name, description}) => ({
  value: id,
  icon,
  title: name,
  subtitle: description,
}));

const SourceMicPicker = ({title, value, onChange}) => {
  const [isOpen, setIsOpen] = useState(false);
  const {name} = getSourceMic(value);

  return (
    <>
      <Touchable label={`${title}: ${name}`} onPress={() => setIsOpen(true)}>
        <Card>
          <Row>
            <Text color="textMuted" style={styles.title}>
              {title}
            </Text>
            <Text variant="label">{name}</Text>
            <Icon name="chevron-down" color="textMuted" />
          </Row>
        </Card>
      </Touchable>
      <OptionSheet
        isOpen={isOpen}
        title={title}
        options={SOURCE_MIC_OPTIONS}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}>
        <Text color="textMuted">
          This mic’s own tone is evened out before the model is applied.
        </Text>
      </OptionSheet>
    </>
  );
};

export default SourceMicPicker;
