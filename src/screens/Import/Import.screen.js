import {useSelector} from 'react-redux';
import {
  Card,
  Chip,
  InlineNotice,
  ListRow,
  Screen,
  Section,
  Text,
} from '../../components/common';
import BackingControls from '../../components/feature/backing/BackingControls';
import SongList from '../../components/feature/backing/SongList';
import useSongImport from '../../components/feature/backing/useSongImport';
import JobProgress from '../../components/feature/recorder/JobProgress';
import Transport from '../../components/feature/recorder/Transport';
import {formatTime} from '../../domain/recorder/timeline';
import useAndroidBack from '../../hooks/useAndroidBack';
import useServices from '../../hooks/useServices';
import {IMPORT_JOB_KEY} from '../../stores/slices/recorder/importThunks';
import {selectProject} from '../../stores/slices/recorder/selectors';

const ImportScreen = () => {
  const {permissions} = useServices();
  const backingTrack = useSelector(state => selectProject(state).backingTrack);
  const {library, openFilePicker} = useSongImport();
  useAndroidBack(library.songs !== null, library.close);

  if (library.songs) {
    return (
      <Screen
        title="Music library"
        isScrollable={false}
        headerRight={<Chip title="Cancel" onPress={library.close} />}>
        <SongList songs={library.songs} onPick={library.importSong} />
      </Screen>
    );
  }

  return (
    <Screen title="Import" footer={backingTrack && <Transport />}>
      {backingTrack ? (
        <Card isActive>
          <Text variant="heading" numberOfLines={2}>
            {backingTrack.name}
          </Text>
          <Text variant="caption">
            {`Backing track · ${formatTime(backingTrack.durationSec)} · ${backingTrack.isStereo ? 'Stereo' : 'Mono'}`}
          </Text>
          <BackingControls backingTrack={backingTrack} />
        </Card>
      ) : (
        <Text color="textMuted">
          The song becomes this project’s backing track. Record over it here, or
          play it and sing along on Live.
        </Text>
      )}
      <Section title={backingTrack ? 'Replace it' : 'Choose a song'}>
        <JobProgress jobKey={IMPORT_JOB_KEY} title="Importing">
          {!library.isDenied && (
            <ListRow
              icon="music"
              title="Music library"
              subtitle={library.isLoading ? 'Opening…' : 'Songs on this phone'}
              disabled={library.isLoading}
              trailingIcon="chevron-right"
              onPress={library.open}
            />
          )}
          <ListRow
            icon="folder-music"
            title="Files"
            subtitle="From a computer or a download"
            trailingIcon="chevron-right"
            onPress={openFilePicker}
          />
          {library.isDenied && (
            <InlineNotice
              icon="music-off"
              message="Music library access is off, so only files can be imported."
              actionTitle="Open settings"
              onAction={() => permissions.openSettings()}
            />
          )}
        </JobProgress>
      </Section>
    </Screen>
  );
};

export default ImportScreen;
