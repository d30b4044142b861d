import {addListener} from '@reduxjs/toolkit';
import {chainSchema} from '../../src/domain/chain';
import {resolveDocumentPath} from '../../src/services/documentFiles';
import {createAppStore} from '../../src/stores';
import {noticeShown, presetLoaded} from '../../src/stores/actions';
import {createTestPhone} from './createTestPhone';
import {waitUntil} from './waitUntil';

/** Starts the app without its screens, or restarts it if `phone` is already running it. */
export const launchStore = async (phone = createTestPhone()) => {
  await phone.startProcess();
  const {store, start, stop} = createAppStore(phone.services);
  const notices = [];
  store.dispatch(
    addListener({
      actionCreator: noticeShown,
      effect: ({payload}) => notices.push(payload),
    }),
  );
  phone.addExitHandler(stop);
  await start();
  await waitUntil(() => store.getState().audio.route);
  return {
    phone,
    notices,
    stop,
    dispatch: store.dispatch,
    getState: store.getState,
    getLastMessage: () => notices.at(-1)?.message,
    resolvePath: relativePath =>
      resolveDocumentPath(phone.services.files, relativePath),
    loadChain: slots =>
      store.dispatch(
        presetLoaded({presetId: null, chain: chainSchema.parse({slots})}),
      ),
  };
};
