import {useNavigation} from '@react-navigation/native';
import {useDispatch, useSelector} from 'react-redux';
import {ROUTE_NAMES} from '../../../../constants/routeNames';
import {
  selectCurrentPreset,
  selectIsChainEdited,
} from '../../../../stores/slices/presets/selectors';
import {stepPreset} from '../../../../stores/slices/presets/thunks';
import {Card, IconButton, Text, Touchable} from '../../../common';
import styles from './style';

const DELETED_PRESET = {name: 'Unsaved sound', category: 'No preset'};

const PresetStepper = () => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const {name, category} = useSelector(selectCurrentPreset) ?? DELETED_PRESET;
  const isEdited = useSelector(selectIsChainEdited);

  return (
    <Card style={styles.card}>
      <IconButton
        icon="chevron-left"
        label="Previous preset"
        color="textMuted"
        onPress={() => dispatch(stepPreset(-1))}
      />
      <Touchable
        label={`Presets: ${name}${isEdited ? ', edited' : ''}`}
        onPress={() => navigation.navigate(ROUTE_NAMES.presets)}
        style={styles.name}>
        <Text variant="heading" isCentered numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" isCentered>
          {category}
          {isEdited && (
            <Text variant="caption" color="accentPale">
              {' '}
              · edited
            </Text>
          )}
        </Text>
      </Touchable>
      <IconButton
        icon="chevron-right"
        label="Next preset"
        color="textMuted"
        onPress={() => dispatch(stepPreset(1))}
      />
    </Card>
  );
};

export default PresetStepper;
