import {memo, useRef, useState} from 'react';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {
  describeMicType,
  MIC_FAMILIES,
  MIC_MODELS,
} from '../../../../domain/mics';
import {PRODUCT_IDS} from '../../../../domain/products';
import useOnUnlock from '../../../../hooks/useOnUnlock';
import useOpenStore from '../../../../hooks/useOpenStore';
import {chainEdited} from '../../../../stores/actions';
import {selectAccess} from '../../../../stores/slices/entitlements/selectors';
import {FilterBar, IconBadge, OptionRow} from '../../../common';
import MicDrawing from '../MicDrawing';
import styles from './style';

const FAMILY_OPTIONS = [
  {value: null, title: 'All'},
  ...MIC_FAMILIES.map(({id, name}) => ({value: id, title: name})),
];

/** Chooses a chain's model. While locked, a choice opens the Store and applies after the unlock. */
const MicList = ({trackId, selectedMicModelId}) => {
  const dispatch = useDispatch();
  const openStore = useOpenStore();
  const {hasMicModeling} = useSelector(selectAccess);
  const [family, setFamily] = useState(null);
  const requestedMicModelIdRef = useRef(null);

  const setMicModel = micModelId =>
    dispatch(chainEdited({trackId, edit: {type: 'setMicModel', micModelId}}));

  useOnUnlock(PRODUCT_IDS.micModeling, () => {
    if (requestedMicModelIdRef.current) {
      setMicModel(requestedMicModelIdRef.current);
    }
  });

  const isLocked = micModelId => micModelId !== null && !hasMicModeling;

  const handlePress = micModelId => {
    requestedMicModelIdRef.current = micModelId;
    if (isLocked(micModelId)) {
      openStore(PRODUCT_IDS.micModeling);
    } else {
      setMicModel(micModelId);
    }
  };

  const getStateProps = micModelId => ({
    isSelected: micModelId === selectedMicModelId,
    ...(isLocked(micModelId) && {
      trailingIcon: 'lock',
      accessibilityHint: 'Locked. Opens the Store',
    }),
  });

  const models = MIC_MODELS.filter(model => !family || model.family === family);

  return (
    <>
      <FilterBar
        label="Mic family"
        options={FAMILY_OPTIONS}
        value={family}
        onChange={setFamily}
      />
      <View role="radiogroup" aria-label="Mic model" style={styles.list}>
        {!family && (
          <OptionRow
            title="No model"
            subtitle="Your own mic, as it is"
            leading={<IconBadge icon="microphone-off" style={styles.badge} />}
            onPress={() => handlePress(null)}
            {...getStateProps(null)}
          />
        )}
        {models.map(model => (
          <OptionRow
            key={model.id}
            title={model.name}
            subtitle={`${describeMicType(model)}\n${model.description}`}
            leading={<MicDrawing micModelId={model.id} height={66} />}
            onPress={() => handlePress(model.id)}
            {...getStateProps(model.id)}
          />
        ))}
      </View>
    </>
  );
};

// A knob drag renders the screen on every step.
export default memo(MicList);
