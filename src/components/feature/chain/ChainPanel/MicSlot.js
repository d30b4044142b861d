import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {ROUTE_NAMES} from '../../../../constants/routeNames';
import {getMicModel} from '../../../../domain/mics';
import {selectAccess} from '../../../../stores/slices/entitlements/selectors';
import {ListRow} from '../../../common';
import MicDrawing from '../../mics/MicDrawing';

const DRAWING_HEIGHT = 36;

const describeMic = (chain, hasMicModeling) => {
  if (!hasMicModeling) {
    return 'Mic model · locked';
  }
  return chain.micModelId
    ? `Mic model · ${chain.micSettings.distanceCm} cm`
    : 'Choose one in the Mic Room';
};

const MicSlot = ({chain, trackId}) => {
  const navigation = useNavigation();
  const {hasMicModeling} = useSelector(selectAccess);
  return (
    <ListRow
      icon="microphone"
      leading={
        hasMicModeling && chain.micModelId ? (
          <MicDrawing micModelId={chain.micModelId} height={DRAWING_HEIGHT} />
        ) : undefined
      }
      title={getMicModel(chain.micModelId)?.name ?? 'No mic model'}
      subtitle={describeMic(chain, hasMicModeling)}
      trailingIcon={hasMicModeling ? 'chevron-right' : 'lock'}
      accessibilityHint="Opens the Mic Room"
      onPress={() => navigation.navigate(ROUTE_NAMES.micRoom, {trackId})}
    />
  );
};

export default MicSlot;
