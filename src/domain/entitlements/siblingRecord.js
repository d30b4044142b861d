import attempt from 'lodash/attempt';
import {z} from 'zod';

export const OWN_APP_ID = 'app.emberlark.vocal';
export const MIC_APP_ID = 'app.emberlark.mics';

/** The product of Emberlark Mics that unlocks mic modeling here. */
export const MIC_APP_PRODUCT_ID = 'emberlark.mics.all_models';

export const MAX_RECORD_BYTES = 64 * 1024;

const RECORD_VERSION = 1;

const newerRecordSchema = z.object({version: z.int().gt(RECORD_VERSION)});

const micAppRecordSchema = z.object({
  version: z.literal(RECORD_VERSION),
  appId: z.literal(MIC_APP_ID),
  updatedAt: z.iso.datetime({offset: true}),
  productIds: z.array(z.string()),
});

/** Returns 'owned', 'notOwned', 'newerVersion' or 'damaged' for the text of the mic app's record. */
export const parseMicAppRecord = text => {
  // trim() also removes a byte order mark, which JSON.parse rejects.
  const json = attempt(() => JSON.parse(text.trim()));
  const {success, data} = micAppRecordSchema.safeParse(json);
  if (success) {
    return data.productIds.includes(MIC_APP_PRODUCT_ID) ? 'owned' : 'notOwned';
  }
  return newerRecordSchema.safeParse(json).success ? 'newerVersion' : 'damaged';
};

export const serializeRecord = ({appId, updatedAt, productIds}) =>
  JSON.stringify({version: RECORD_VERSION, appId, updatedAt, productIds});
