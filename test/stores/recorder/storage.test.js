import fs from 'node:fs';
import range from 'lodash/range';
import {
  projectChanged,
  trackChanged,
} from '../../../src/stores/slices/recorder';
import {
  clearTrack,
  copySelection,
  pasteClipboard,
  undoEdit,
} from '../../../src/stores/slices/recorder/editThunks';
import {
  createProject,
  deleteProject,
  listProjects,
  openProject,
  renameProject,
} from '../../../src/stores/slices/recorder/projectThunks';
import {selectMissingFilePaths} from '../../../src/stores/slices/recorder/selectors';
import {cleanUpFiles} from '../../../src/stores/slices/recorder/storage';
import {createRegionSec, launchRecorder} from '../../support/launchRecorder';
import {measureMaxDifference} from '../../support/measurements';
import {countFrames, createNoise, sliceSeconds} from '../../support/signals';

let app;
beforeEach(async () => {
  app = await launchRecorder();
});

const runSql = sql => app.phone.services.database.run(sql);

/**
 * Restarts from a copy of the files as they are now, so that no clean shutdown completes them. The
 * copy is in another directory, as after an iOS update.
 */
const killAndRelaunch = async () => {
  const {installation} = app.phone;
  const {directory} = installation;
  installation.directory = `${directory}-moved`;
  fs.cpSync(directory, installation.directory, {recursive: true});
  app = await launchRecorder(app.phone);
  fs.rmSync(directory, {recursive: true});
};

describe('after a kill', () => {
  const noise = createNoise({seconds: 5});

  test('the next launch recovers the take, less than 1 s short', async () => {
    await app.startTake(noise);

    await killAndRelaunch();

    expect(app.getLastMessage()).toMatch('Your take was recovered');
    expect(
      measureMaxDifference(
        sliceSeconds(await app.exportSamples(), 0.01, 4),
        sliceSeconds(noise, 0.01, 4),
      ),
    ).toBeLessThan(1e-6);
  });

  test('a punch is recovered at its marker', async () => {
    app.dispatch(
      projectChanged({
        punchRegion: createRegionSec(2, 9),
        isPunchEnabled: true,
      }),
    );
    await app.startTake(noise);

    await killAndRelaunch();

    expect(app.getTrack().clips).toMatchObject([{startSample: countFrames(2)}]);
  });

  test('a take is recovered only once', async () => {
    await app.startTake(noise);
    await killAndRelaunch();

    await killAndRelaunch();

    expect(app.notices).toEqual([]);
    expect(app.getTrack().clips).toHaveLength(1);
  });

  test('a take whose file was never created leaves no row', async () => {
    await app.startTake(noise);
    fs.rmSync(app.resolvePath(app.getProject().pendingTakes[0].filePath));

    await killAndRelaunch();

    expect(app.getProject()).toMatchObject({
      pendingTakes: [],
      tracks: [{clips: []}],
    });
  });

  test('a take whose clip could not be saved is recovered', async () => {
    await app.startTake(noise);
    const runAsync = jest
      .spyOn(app.phone.installation.connection, 'runAsync')
      .mockRejectedValue(new Error('database or disk is full'));
    await app.stopTake();
    await app.phone.stopProcess();
    expect(app.getLastMessage()).toMatch('not saved yet');
    runAsync.mockRestore();

    await killAndRelaunch();

    expect(app.getTrack().clips).toMatchObject([{lengthSamples: noise.length}]);
  });
});

describe('a project with two takes', () => {
  let clips;
  beforeEach(async () => {
    await app.recordTake(createNoise());
    await app.recordTake(createNoise());
    ({clips} = app.getTrack());
  });

  test('is the same after a restart', async () => {
    const project = app.getProject();

    await killAndRelaunch();

    expect(app.getProject()).toEqual(project);
  });

  test('opens with a missing file, and marks it', async () => {
    fs.rmSync(app.resolvePath(clips[0].filePath));

    await killAndRelaunch();

    expect(app.getTrack().clips).toEqual(clips);
    expect(selectMissingFilePaths(app.getState())).toEqual([clips[0].filePath]);
  });

  test.each(["'x'", 2 ** 41])(
    'opens without a clip row of length %s, and keeps its file',
    async sqlValue => {
      await runSql(
        `UPDATE clips SET lengthSamples = ${sqlValue} WHERE startSample = 0`,
      );

      await killAndRelaunch();

      expect(app.getTrack().clips).toEqual([clips[1]]);
      expect(app.getLastMessage()).toMatch('1 damaged clip');
      expect(app.listFileNames()).toHaveLength(2);
    },
  );

  test('keeps the takes of a track whose chain is damaged', async () => {
    await runSql("UPDATE tracks SET chain = '{', volume = 99");

    await killAndRelaunch();

    expect(app.getTrack()).toMatchObject({clips, volume: 1});
  });

  test('keeps the files that undo needs', async () => {
    await app.dispatch(clearTrack(app.getTrack().id));

    await app.dispatch(cleanUpFiles());
    await app.dispatch(undoEdit());

    expect(app.getTrack().clips).toEqual(clips);
    expect(app.listFileNames()).toHaveLength(2);
  });

  test('is deleted with its files, except one in the paste buffer', async () => {
    app.dispatch(
      copySelection({
        trackId: app.getTrack().id,
        region: createRegionSec(0, 0.5),
      }),
    );

    await app.dispatch(deleteProject(app.getProject().id));
    await app.dispatch(
      pasteClipboard({trackId: app.getTrack().id, startFrame: 0}),
    );

    expect(app.listFileNames()).toHaveLength(1);
    expect(app.readFile(app.getTrack().clips[0].filePath)).toHaveLength(
      countFrames(1),
    );
  });

  test('keeps its files while another project is open', async () => {
    const projectId = app.getProject().id;
    await app.dispatch(createProject('Second'));

    await killAndRelaunch();
    await app.dispatch(openProject(projectId));

    expect(app.getTrack().clips).toEqual(clips);
    expect(selectMissingFilePaths(app.getState())).toEqual([]);
  });

  test('is listed with its length, under a name that looks like SQL', async () => {
    const projectId = app.getProject().id;
    const name = "'); DROP TABLE clips; --";
    await app.dispatch(createProject('Second'));

    await app.dispatch(renameProject({projectId, name}));

    expect(await app.dispatch(listProjects())).toContainEqual(
      expect.objectContaining({name, durationSec: 2, trackCount: 1}),
    );
  });
});

test('clean-up at launch touches only the directory of the recorder', async () => {
  const paths = ['recorder/orphan.wav', 'From my computer.wav'];
  paths.forEach(path => fs.writeFileSync(app.resolvePath(path), ''));

  await killAndRelaunch();

  expect(paths.filter(path => fs.existsSync(app.resolvePath(path)))).toEqual([
    'From my computer.wav',
  ]);
});

test('a moving slider writes nothing, and leaving the screen saves it', async () => {
  const readVolumes = () =>
    app.phone.services.database.query('SELECT volume FROM tracks');

  for (const percent of range(99, 49)) {
    app.dispatch(
      trackChanged({trackId: app.getTrack().id, volume: percent / 100}),
    );
  }
  expect(await readVolumes()).toEqual([{volume: 1}]);

  await app.phone.setForeground(false);
  expect(await readVolumes()).toEqual([{volume: 0.5}]);
});

test('no project is opened or deleted during a take', async () => {
  const projectId = app.getProject().id;
  await app.startTake(createNoise());

  await app.dispatch(createProject('Second'));
  await app.dispatch(deleteProject(projectId));

  expect(app.getLastMessage()).toMatch('Stop the recording first');
  expect(await app.dispatch(listProjects())).toMatchObject([{id: projectId}]);
});

test('a project that has just been deleted is not opened', async () => {
  const projectId = app.getProject().id;
  await app.dispatch(createProject('Second'));

  app.dispatch(deleteProject(projectId));
  await app.dispatch(openProject(projectId));

  expect(app.getProject().name).toBe('Second');
  expect(app.getLastMessage()).toMatch('It has been deleted');
});

test('an edit that waits behind a change of project is refused with its cause', async () => {
  app.dispatch(createProject('Second'));
  await app.dispatch(clearTrack(app.getTrack().id));

  expect(app.getLastMessage()).toMatch('The track is no longer open');
});
