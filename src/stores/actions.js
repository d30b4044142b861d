import {createAction} from '@reduxjs/toolkit';

// Actions that belong to no single slice.

/** {kind: 'info' | 'success' | 'error', message, onUndo?} */
export const noticeShown = createAction('app/noticeShown');

/** {trackId, edit}, where `edit` is for applyChainEdit. With no `trackId` it edits the live chain. */
export const chainEdited = createAction('app/chainEdited');

/** {presetId, chain} */
export const presetLoaded = createAction('app/presetLoaded');

export const appStopped = createAction('app/stopped');
