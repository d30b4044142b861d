import {parseMicAppRecord} from '../../../src/domain/entitlements/siblingRecord';
import {getEffectProductId, PRODUCT_IDS} from '../../../src/domain/products';
import {launchEntitlements} from './support/launchEntitlements';

const createRecordText = changes =>
  JSON.stringify({
    version: 1,
    appId: 'app.emberlark.mics',
    updatedAt: '2027-01-09T10:15:00.000Z',
    productIds: ['emberlark.mics.all_models'],
    ...changes,
  });

const readPublishedRecord = app =>
  JSON.parse(app.controls.getState().publishedRecord);

jest.useFakeTimers();

test.each([
  ['the documented fields', 'owned', createRecordText()],
  ['an unknown field', 'owned', createRecordText({build: 42})],
  [
    'a UTC offset',
    'owned',
    createRecordText({updatedAt: '2027-01-09T11:15:00+01:00'}),
  ],
  ['a byte order mark', 'owned', `\uFEFF${createRecordText()}\n`],
  ['no products', 'notOwned', createRecordText({productIds: []})],
  [
    'a product ID of this app',
    'notOwned',
    createRecordText({productIds: [PRODUCT_IDS.micModeling]}),
  ],
  ['version 2 and other fields', 'newerVersion', '{"version":2,"items":{}}'],
  ['a version that is a string', 'damaged', createRecordText({version: '1'})],
  [
    'another publisher',
    'damaged',
    createRecordText({appId: 'app.emberlark.amps'}),
  ],
  ['no product list', 'damaged', createRecordText({productIds: undefined})],
  [
    'a string for the product list',
    'damaged',
    createRecordText({productIds: 'emberlark.mics.all_models'}),
  ],
  ['only null', 'damaged', 'null'],
  ['no content', 'damaged', ''],
])('a record with %s is %s', (_, expectedStatus, text) => {
  expect(parseMicAppRecord(text)).toBe(expectedStatus);
});

describe('our own record', () => {
  const deEsser = getEffectProductId('deEsser');

  test('lists the effects that were bought, and nothing else', async () => {
    const app = await launchEntitlements(({micApp}) => micApp.buy());
    await app.buy(PRODUCT_IDS.looper);
    await app.buy(deEsser);
    expect(readPublishedRecord(app)).toEqual({
      version: 1,
      appId: 'app.emberlark.vocal',
      updatedAt: new Date().toISOString(),
      productIds: ['emberlark.vocal.effect.de_esser'],
    });
  });

  test('drops a refunded effect', async () => {
    const app = await launchEntitlements(controls => controls.grant(deEsser));
    app.controls.refund(deEsser);
    await app.enterForeground();
    expect(readPublishedRecord(app).productIds).toEqual([]);
  });

  test('is not written before the store has reported an effect', async () => {
    const app = await launchEntitlements(({micApp}) => micApp.buy());
    expect(readPublishedRecord(app)).toBeNull();
  });
});
