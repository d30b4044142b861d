import once from 'lodash/once';
import {ADDON_PATH, buildAddon} from './build';

/** The values of `RouteLossReason` in stream/Route.h. */
export const ROUTE_LOSS_REASONS = {deviceRemoved: 0, interrupted: 1};

export const MAX_BLOCK_FRAMES = 4096;
export const OUTPUT_CHANNEL_COUNT = 2;

/** Builds the addon if it is stale and returns {Engine}, the class in EngineWrapper.cpp. */
export const loadAddon = once(() => {
  buildAddon();
  return require(ADDON_PATH);
});
