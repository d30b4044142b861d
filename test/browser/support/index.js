import {createOutputCapture} from './audioCapture';
import {launchChromium} from './chromium';
import {createPanelDriver} from './panelDriver';

const TIMEOUT_MS = 60000;

/**
 * Opens the app in a new browser profile, which is a fresh install. `panelSettings` overrides the
 * defaults in dev/browser/state.js, and `microphonePath` is a WAV file that loops as the microphone.
 * Without one, the input is the synthesized singer.
 */
export const openApp = async ({
  url = process.env.EMBERLARK_URL,
  viewport = {width: 390, height: 844},
  microphonePath,
  permissions = ['microphone'],
  panelSettings,
} = {}) => {
  const browser = await launchChromium(microphonePath);
  const settings = {
    inputSource: microphonePath ? 'microphone' : 'singer',
    ...panelSettings,
  };
  const context = await browser.newContext({
    viewport,
    permissions,
    storageState: {
      cookies: [],
      origins: [
        {
          origin: url,
          localStorage: [{name: 'devPanel', value: JSON.stringify(settings)}],
        },
      ],
    },
  });
  context.setDefaultTimeout(TIMEOUT_MS);
  const page = await context.newPage();
  const screen = page.locator('#app');
  const captureOutput = createOutputCapture(page);
  const consoleErrors = [];
  page.on('pageerror', error => consoleErrors.push(error.stack));
  page.on('console', message => {
    if (message.type() === 'error') {
      consoleErrors.push(message.text());
    }
  });

  const loadPage = async () => {
    const [bundle] = await Promise.all([
      page.waitForResponse(/index\.bundle/),
      page.goto(url),
    ]);
    if (bundle.status() >= 400) {
      throw new Error((await (await fetch(bundle.url())).json()).message);
    }
    await page.getByLabel('Open dev panel').waitFor({state: 'attached'});
  };

  try {
    await loadPage();
  } catch (error) {
    await browser.close();
    throw new Error([error.message, ...consoleErrors].join('\n'));
  }

  return {
    page,
    screen,
    getControl: (name, role = 'button') =>
      screen.getByRole(role, {name, exact: true}),
    panel: createPanelDriver(page),
    consoleErrors,
    captureOutput,
    reload: loadPage,
    close: () => browser.close(),
  };
};
