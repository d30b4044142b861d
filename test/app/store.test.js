import {screen} from '@testing-library/react-native';
import {pickEffect} from './support/chain';
import {pressControl, renderApp} from './support/renderApp';
import {openMicRoom, visitMicApp} from './support/unlocks';

const openStore = async () => {
  await openMicRoom();
  await pressControl('Unlock mic modeling');
};

test('acceptance 11: after a reinstall, Restore fails offline and brings unlocks back online', async () => {
  const phone = await renderApp();
  await openStore();
  await pressControl('Buy Looper for $3.99');
  await screen.findByLabelText('Looper: owned');
  await pressControl('Buy Choir for $2.99');
  await screen.findByLabelText('Choir: owned');
  await phone.reinstall();
  phone.isOnline = false;
  await renderApp(phone);
  await openStore();

  await pressControl('Restore');
  expect(
    await screen.findByText(/^Could not reach the store/),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Owned')).toBeNull();

  phone.isOnline = true;
  await pressControl('Restore');
  expect(await screen.findByText('Restored: Looper, Choir.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Looper: owned')).toBeOnTheScreen();
  expect(screen.getByLabelText('Choir: owned')).toBeOnTheScreen();
});

test('prices that failed to load offline appear for all 11 products on Retry', async () => {
  const phone = await renderApp();
  phone.isOnline = false;
  await openStore();
  await screen.findByText(/out of reach/);

  phone.isOnline = true;
  await pressControl('Retry');

  expect(await screen.findAllByLabelText(/^Buy .+ for \$\d/)).toHaveLength(11);
});

test('opened from a lock, the Store leads with that product and returns once it is bought', async () => {
  await renderApp();
  await pickEffect(1, 'Morph, locked');
  await screen.findByRole('heading', {name: 'Morph'});

  await pressControl('Buy Morph for $2.99');

  expect(await screen.findByRole('button', {name: 'Morph'})).toBeOnTheScreen();
  expect(screen.queryByRole('heading', {name: 'Store'})).toBeNull();
});

test('the recorder shows as included with the Studio Editor', async () => {
  await renderApp();
  await openStore();
  await pressControl('Buy Recorder + Studio Editor for $7.99');

  expect(await screen.findByLabelText('Recorder: included')).toBeOnTheScreen();
});

test('a pending payment shows as pending', async () => {
  const phone = await renderApp();
  phone.storeControls.setPaymentOutcome('pending');
  await openStore();
  await pressControl('Buy Looper for $3.99');

  expect(await screen.findByLabelText('Looper: pending')).toBeOnTheScreen();
});

test('a shared unlock shows when it was checked and cannot be bought again', async () => {
  const phone = await renderApp();
  await visitMicApp(phone, micApp => micApp.buy());
  await openMicRoom();
  await pressControl('Shared unlock');

  expect(
    await screen.findByText('Checked today · works offline'),
  ).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Buy Mic modeling/)).toBeNull();
});

test('each reason for no shared unlock is given with its next step', async () => {
  const phone = await renderApp();
  await openStore();

  for (const [recordMode, expectedText] of Object.entries({
    appMissing: /not on this phone\. Install it/,
    recordMissing: /shared nothing on this phone yet\. Install or open it/,
    valid: /reports no purchase on this phone\. Open it/,
    damaged: /is damaged\. Open it/,
    tooLarge: /too large.* Open it/,
    unreadable: /did not answer\. Open it/,
    newerVersion: /newer than this one\. Update Emberlark/,
    untrustedSigner: /not an official one\. Reinstall it/,
  })) {
    await visitMicApp(phone, micApp => micApp.setRecordMode(recordMode));
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  }
});
