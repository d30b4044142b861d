import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {
  describeControl,
  getPedalKind,
  PEDAL_KINDS,
} from '../../../../domain/midi/pedals';
import {getMidiTarget} from '../../../../domain/midi/targets';
import {
  deleteMapping,
  saveMapping,
} from '../../../../stores/slices/midi/thunks';
import {IconButton, ListRow, OptionSheet} from '../../../common';

const KIND_OPTIONS = PEDAL_KINDS.map(({id, name, description}) => ({
  value: id,
  title: name,
  subtitle: description,
}));

const MappingRow = ({mapping}) => {
  const dispatch = useDispatch();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const target = getMidiTarget(mapping.target);
  const hasPedalKind = !target.knob && mapping.message !== 'program';
  const kindName =
    getPedalKind(mapping.pedalKind)?.name ?? 'Latching or 127 only';

  return (
    <>
      <ListRow
        title={target.title}
        subtitle={
          hasPedalKind
            ? `${describeControl(mapping)} · ${kindName}`
            : describeControl(mapping)
        }
        trailingIcon={hasPedalKind && 'pencil-outline'}
        onPress={hasPedalKind ? () => setIsSheetOpen(true) : undefined}
        trailing={
          <IconButton
            icon="delete-outline"
            label={`Remove ${target.title} mapping`}
            color="textMuted"
            onPress={() => dispatch(deleteMapping(mapping.id))}
          />
        }
      />
      <OptionSheet
        isOpen={isSheetOpen}
        title="Kind of pedal"
        options={KIND_OPTIONS}
        value={mapping.pedalKind}
        onChange={pedalKind => dispatch(saveMapping({...mapping, pedalKind}))}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
};

export default MappingRow;
