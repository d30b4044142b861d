import {useState} from 'react';
import {getSourceMic, SOURCE_MICS} from '../../../../domain/mics';
import {
  Card,
  Icon,
  ListRow,
  Row,
  Sheet,
  Text,
  Touchable,
} from '../../../common';
import styles from './style';

const SourceMicPicker = ({title, value, onChange}) => {
  const [isOpen, setIsOpen] = useState(false);
  const {name} = getSourceMic(value);

  const handleSelect = sourceMicId => {
    onChange(sourceMicId);
    setIsOpen(false);
  };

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
      <Sheet isOpen={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <Text color="textMuted">
          This mic’s own tone is evened out before the model is applied.
        </Text>
        {SOURCE_MICS.map(sourceMic => {
          const isSelected = sourceMic.id === value;
          return (
            <ListRow
              key={sourceMic.id}
              role="radio"
              aria-checked={isSelected}
              icon={sourceMic.icon}
              title={sourceMic.name}
              subtitle={sourceMic.description}
              isSelected={isSelected}
              trailingIcon={isSelected && 'check-circle'}
              onPress={() => handleSelect(sourceMic.id)}
            />
          );
        })}
      </Sheet>
    </>
  );
};

export default SourceMicPicker;
