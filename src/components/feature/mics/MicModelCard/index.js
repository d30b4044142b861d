import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {
  describeMicType,
  getMicModel,
  hasProximityEffect,
  MIC_SETTING_DEFINITIONS,
  resolveEngineMic,
} from '../../../../domain/mics';
import {
  Card,
  CompactTextArea,
  Knob,
  KnobGroup,
  ResponseCurve,
  Row,
  Text,
} from '../../../common';
import CompareChip from './CompareChip';
import styles from './style';

const OMNI_DISTANCE_PROPS = {disabled: true, valueText: 'Any'};

/** The chosen model's curve and knobs. Its height is the same with no model, so the list stays put. */
const MicModelCard = ({chain, editChain, canCompare}) => {
  const isCompared = useSelector(state => state.live.isMicCompared);
  const model = getMicModel(chain.micModelId);
  const name = model?.name ?? 'No model';
  const isOmni = model && !hasProximityEffect(model);

  return (
    <Card isActive={Boolean(model)}>
      <View>
        <CompactTextArea>
          <Row style={styles.header}>
            <Text variant="heading" role="heading" style={styles.name}>
              {name}
            </Text>
            {canCompare && (
              <CompareChip isCompared={isCompared} disabled={!model} />
            )}
          </Row>
        </CompactTextArea>
        <Text variant="caption">
          {model ? describeMicType(model) : 'Choose a mic below to hear it'}
        </Text>
      </View>
      <ResponseCurve
        label={`Frequency response: ${name}`}
        effectType="micModel"
        params={isCompared ? null : resolveEngineMic(chain)}
        rangeDb={15}
        height={106}
      />
      <KnobGroup>
        {Object.entries(MIC_SETTING_DEFINITIONS).map(
          ([setting, definition]) => (
            <Knob
              key={setting}
              definition={definition}
              value={chain.micSettings[setting]}
              disabled={!model}
              onChange={value =>
                editChain({type: 'setMicSetting', name: setting, value})
              }
              {...(setting === 'distanceCm' && isOmni && OMNI_DISTANCE_PROPS)}
            />
          ),
        )}
      </KnobGroup>
    </Card>
  );
};

export default MicModelCard;
