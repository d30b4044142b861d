import fs from 'node:fs';
import path from 'node:path';
import range from 'lodash/range';
import {listClipFilePaths} from '../../src/domain/recorder/project';
import {
  selectEndFrame,
  selectTracks,
} from '../../src/stores/slices/recorder/selectors';
import {launchStore} from '../support/launchStore';
import {countFrames} from '../support/signals';
import {
  DATABASE_FILE_NAME,
  DOCUMENTS_DIRECTORY_NAME,
  getDatabasePath,
  getFixtureDirectory,
  installFixture,
} from './support/fixtures';

const VERSION = '1.0.0';
const FIXTURE_DIRECTORY = getFixtureDirectory(VERSION);
const DATABASE_BYTES = fs.readFileSync(
  path.join(FIXTURE_DIRECTORY, DATABASE_FILE_NAME),
);
const PAGE_SIZE_OFFSET = 16;
const PAGE_BYTES = DATABASE_BYTES.readUInt16BE(PAGE_SIZE_OFFSET);

const listDocuments = directory =>
  fs
    .readdirSync(path.join(directory, DOCUMENTS_DIRECTORY_NAME), {
      recursive: true,
    })
    .sort();

const expectAllAudioFiles = phone =>
  expect(listDocuments(phone.installation.directory)).toEqual(
    listDocuments(FIXTURE_DIRECTORY),
  );

test.each([
  ['an overwritten header', bytes => bytes.fill(0xa5, 0, 100)],
  ['an overwritten schema', bytes => bytes.fill(0xa5, 100, PAGE_BYTES)],
  ['its second half cut off', bytes => bytes.subarray(0, bytes.length / 2)],
])(
  'a database with %s is reported, and kept with its audio files',
  async (description, corruptBytes) => {
    const phone = await installFixture(VERSION, corruptBytes);
    const expectedBytes = fs.readFileSync(getDatabasePath(phone));

    await expect(launchStore(phone)).rejects.toMatchObject({
      code: 'databaseUnreadable',
    });
    await phone.stopProcess();

    expect(fs.readFileSync(getDatabasePath(phone)).equals(expectedBytes)).toBe(
      true,
    );
    expectAllAudioFiles(phone);
  },
);

test.each(range(1, DATABASE_BYTES.length / PAGE_BYTES))(
  'with the page at index %i overwritten, two launches remove no audio file',
  async pageIndex => {
    const phone = await installFixture(VERSION, bytes =>
      bytes.fill(0xa5, pageIndex * PAGE_BYTES, (pageIndex + 1) * PAGE_BYTES),
    );

    // A page of the schema makes the whole database unreadable.
    const launchApp = () =>
      launchStore(phone).catch(error =>
        expect(error.code).toBe('databaseUnreadable'),
      );

    await launchApp();
    await launchApp();

    expectAllAudioFiles(phone);
  },
);

test('the takes of an emptied database are recovered into a new project', async () => {
  const phone = await installFixture(VERSION, () => Buffer.alloc(0));

  const {notices} = await launchStore(phone);
  const {getState} = await launchStore(phone);

  expect(notices[0].message).toContain('were recovered into “Song 1”');
  expect(listClipFilePaths(selectTracks(getState()))).toHaveLength(3);
  expect(selectEndFrame(getState())).toBe(countFrames(0.5 + 0.15 + 0.5));
});
