import {useMutation} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {
  createExportFileName,
  EXPORT_FORMATS,
} from '../../../../domain/recorder/exportFile';
import {describeErrorCause} from '../../../../domain/recorder/messages';
import {jobCancelled} from '../../../../stores/slices/recorder';
import {
  EXPORT_JOB_KEY,
  exportMix,
} from '../../../../stores/slices/recorder/exportThunks';
import {
  selectHasMissingFiles,
  selectProject,
} from '../../../../stores/slices/recorder/selectors';
import {Button, InlineNotice, OptionRow, Sheet, Text} from '../../../common';
import JobProgress from '../JobProgress';

/** Closing the sheet cancels an export under way. */
const ExportSheet = ({onClose}) => {
  const dispatch = useDispatch();
  const name = useSelector(state => selectProject(state).name);
  const hasMissingFiles = useSelector(selectHasMissingFiles);
  const [format, setFormat] = useState('wav');
  const {mutate, error, isPending} = useMutation({
    mutationFn: () => dispatch(exportMix(format)),
    networkMode: 'always',
    gcTime: 0,
  });
  const startExport = () =>
    mutate(undefined, {onSuccess: isShared => isShared && onClose()});

  useEffect(() => () => dispatch(jobCancelled(EXPORT_JOB_KEY)), [dispatch]);

  return (
    <Sheet isOpen title="Export" onClose={onClose}>
      {Object.entries(EXPORT_FORMATS).map(([key, {title, description}]) => (
        <OptionRow
          key={key}
          title={title}
          subtitle={description}
          isSelected={key === format}

          disabled={isPending}
          onPress={() => setFormat(key)}
        />
      ))}
      <Text variant="caption">
        {`“${createExportFileName(name, format)}” will hold the mix as you hear it, with effects.`}
      </Text>
      {hasMissingFiles && (
        <InlineNotice message="An audio file is missing, so its clips will be silent." />
      )}
      {error && (
        <InlineNotice
          isError
          message={`Nothing was exported. ${describeErrorCause(error)}`}
        />
      )}
      <JobProgress jobKey={EXPORT_JOB_KEY} title="Exporting">
        <Button
          variant="primary"
          icon="export-variant"
          title="Export and share"
          onPress={startExport}
        />
      </JobProgress>
    </Sheet>
  );
};

export default ExportSheet;
