import {useState} from 'react';
import {useSelector} from 'react-redux';
import {InlineNotice, Screen} from '../../components/common';
import HistoryButtons from '../../components/feature/recorder/HistoryButtons';
import Transport from '../../components/feature/recorder/Transport';
import LockedScreen from '../../components/feature/store/LockedScreen';
import EditActions from '../../components/feature/studio/EditActions';
import EditorWaveform from '../../components/feature/studio/EditorWaveform';
import SelectionPanel from '../../components/feature/studio/SelectionPanel';
import {PRODUCT_IDS} from '../../domain/products';
import {hasClips} from '../../domain/recorder/project';
import useEditedTrack from '../../hooks/useEditedTrack';
import {selectAccess} from '../../stores/slices/entitlements/selectors';

const TITLE = 'Studio Editor';

const StudioEditorScreen = ({route}) => {
  const track = useEditedTrack(route.params.trackId);
  const {hasStudioEditor} = useSelector(selectAccess);
  const [selection, setSelection] = useState(null);
  if (!hasStudioEditor) {
    return <LockedScreen title={TITLE} productId={PRODUCT_IDS.studio} />;
  }

  return (
    <Screen
      title={TITLE}
      headerRight={<HistoryButtons />}
      footer={<Transport />}>
      {!hasClips(track) && (
        <InlineNotice
          icon="information-outline"
          message="This track is empty. Record on it, or paste audio here."
        />
      )}
      <EditorWaveform
        track={track}
        selection={selection}
        onSelect={setSelection}
      />
      <EditActions trackId={track.id} selection={selection} />
      <SelectionPanel
        track={track}
        selection={selection}
        onSelect={setSelection}
      />
    </Screen>
  );
};

export default StudioEditorScreen;
