import fs from 'node:fs';
import path from 'node:path';
import {setImmediate as yieldToEventLoop} from 'node:timers/promises';
import {addListener} from '@reduxjs/toolkit';
import attempt from 'lodash/attempt';
import mapValues from 'lodash/mapValues';
import noop from 'lodash/noop';
import {ALL_PRODUCT_IDS} from '../../../src/domain/products';
import {listClipFilePaths} from '../../../src/domain/recorder/project';
import {resolveDocumentPath} from '../../../src/services/documentFiles';
import {clipsEdited} from '../../../src/stores/slices/recorder';
import {createTestPhone} from '../../support/createTestPhone';
import {launchStore} from '../../support/launchStore';
import {createNoise} from '../../support/signals';
import {createTemporaryDirectory} from '../../support/temporaryDirectories';
import {waitUntil} from '../../support/waitUntil';
import {listLockedProcessors, WRITE_ERROR_MESSAGE} from './invariants';

const INPUT = createNoise({seconds: 2, amplitude: 0.05});
const WAIT_STEP_FRAMES = 2048;

/** Gives each method of `service` the latency of a native call. After a kill, no call returns. */
const addLatency = (service, process, checkCall = noop) =>
  mapValues(service, (method, name) => async (...args) => {
    await yieldToEventLoop();
    if (process.isKilled) {
      return new Promise(noop);
    }
    checkCall(name);
    return method(...args);
  });

/** Runs the app on one phone across kills. `dispatch` and `getState` are those of its last launch. */
export const createSession = async () => {
  const phone = createTestPhone({
    ownedProductIds: ALL_PRODUCT_IDS,
    soundCardOptions: {inputLatencyMs: 4, outputLatencyMs: 6},
  });
  const {installation} = phone;
  const {connection, settingsStorage} = installation;
  let process;
  let isDiskFull = false;

  const checkWrite = methodName => {
    if (isDiskFull && ['runAsync', 'setItem'].includes(methodName)) {
      throw new Error(WRITE_ERROR_MESSAGE);
    }
  };

  const watchCommands = ({getState}) => {
    const {sendCommand} = addLatency(phone.shell, process);
    phone.shell.sendCommand = (name, numbers, strings) => {
      session.violations.push(
        ...listLockedProcessors(getState(), {name, strings}).map(
          effectType => `${name} sent the locked ${effectType}`,
        ),
      );
      return sendCommand(name, numbers, strings);
    };
  };

  const watchTakes = ({dispatch}) => {
    const {audio, files} = phone.services;
    const filePaths = new Set();
    audio.on('recordingStopped', ({takes}) =>
      takes
        .filter(take => take.frameCount > 0)
        .forEach(take => filePaths.add(take.filePath)),
    );
    dispatch(
      addListener({
        actionCreator: clipsEdited,
        effect: ({payload}) =>
          listClipFilePaths(payload.changes).forEach(filePath =>
            filePaths.delete(resolveDocumentPath(files, filePath)),
          ),
      }),
    );
    return filePaths;
  };

  const session = {
    phone,
    violations: [],

    setDiskFull: isFull => {
      isDiskFull = isFull;
    },

    launch: async () => {
      process = {isKilled: false};
      Object.assign(installation, {
        connection: addLatency(connection, process, checkWrite),
        settingsStorage: addLatency(settingsStorage, process, checkWrite),
      });
      const app = await launchStore(phone);
      watchCommands(app);
      Object.assign(session, app, {
        uncommittedTakePaths: watchTakes(app),
        pendingActions: new Set(),
      });
    },

    /** Ends the process with no shutdown: storage stays as it is at this instant. */
    kill: async () => {
      process.isKilled = true;
      const {directory} = installation;
      installation.directory = createTemporaryDirectory();
      for (const name of fs.readdirSync(directory, {recursive: true})) {
        // A thread of the core can remove a cancelled job's file after it has been listed.
        attempt(() =>
          fs.cpSync(
            path.join(directory, name),
            path.join(installation.directory, name),
          ),
        );
      }
      // Rejects unless the kill interrupted a transaction.
      await connection.execAsync('ROLLBACK').catch(noop);
      await phone.stopProcess();
      fs.rmSync(directory, {recursive: true, maxRetries: 3});
    },

    /** Runs `action` without waiting for it, as a tap does. */
    startAction: action => {
      const {pendingActions} = session;
      const startingProcess = process;
      const promise = Promise.resolve(action())
        .catch(
          error =>
            startingProcess.isKilled || session.violations.push(error.stack),
        )
        .finally(() => pendingActions.delete(promise));
      pendingActions.add(promise);
    },

    advanceAudio: async frameCount => {
      // Audio runs faster than real time here, and must not overrun the thread that writes takes.
      await waitUntil(
        async () =>
          (await phone.services.audio.getTransportBacklog())
            .unwrittenFrameCount < INPUT.length,
      );
      if (frameCount > 0 && phone.soundCard.isOpen()) {
        const block = INPUT.subarray(0, frameCount);
        phone.soundCard.process([block, block]);
      }
      phone.hardware.pollEvents();
      await yieldToEventLoop();
    },

    advanceUntil: condition =>
      waitUntil(async () => {
        await session.advanceAudio(WAIT_STEP_FRAMES);
        return condition(session.getState());
      }).catch(() => {
        throw new Error(
          `The app is stuck before ${condition}, with the audio state ${JSON.stringify(session.getState().audio)}`,
        );
      }),
  };

  await session.launch();
  return session;
};
