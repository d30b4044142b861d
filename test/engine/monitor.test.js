import {ROUTE_LOSS_REASONS} from '../../dev/addon';
import {
  createMonitoringCore,
  createOfflineCore,
} from '../../dev/addon/offlineCore';
import {
  measureMaxDifference,
  measureMaxSecondDifference,
  measurePeak,
} from '../support/measurements';
import {pollEventsNamed} from '../support/pollEventsNamed';
import {renderAcrossChange} from '../support/renderAcrossChange';
import {renderChain} from '../support/renderChain';
import {
  SAMPLE_RATES_HZ,
  createNoise,
  createSine,
  sliceSeconds,
} from '../support/signals';

const input = createSine();

const createRingingCore = async () => {
  const core = await createMonitoringCore([{effectType: 'reverb'}]);
  core.process(input);
  return core;
};

test.each(SAMPLE_RATES_HZ)(
  'an empty chain copies the input to both outputs at %i Hz',
  async sampleRateHz => {
    const noise = createNoise();
    const {left, right} = await renderChain(noise, [], {sampleRateHz});
    expect(measureMaxDifference(left, noise)).toBe(0);
    expect(measureMaxDifference(right, noise)).toBe(0);
  },
);

describe('the monitor', () => {
  test('starts off', () => {
    expect(measurePeak(createOfflineCore().process(input).left)).toBe(0);
  });

  test.each([true, false])(
    'switches to isEnabled %s without a click',
    async isEnabled => {
      const core = createOfflineCore();
      await core.audio.setMonitor({isEnabled: !isEnabled});
      const {left} = await renderAcrossChange(core, input, 10090, () =>
        core.audio.setMonitor({isEnabled}),
      );
      expect(measureMaxSecondDifference(left)).toBeLessThan(0.0005);
    },
  );

  test('is silent, tails included, 5 ms after it is turned off', async () => {
    const core = await createRingingCore();
    await core.audio.setMonitor({isEnabled: false});
    expect(measurePeak(sliceSeconds(core.process(input).left, 0.005))).toBe(0);
  });
});

describe.each(Object.entries(ROUTE_LOSS_REASONS))(
  'a route loss (%s)',
  (_, reason) => {
    test('silences the next frame', async () => {
      const core = await createRingingCore();
      core.engine.handleRouteLoss(reason);
      expect(measurePeak(core.process(input).left)).toBe(0);
    });

    test('keeps the next stream silent', async () => {
      const core = await createRingingCore();
      core.engine.stopStream();
      core.engine.handleRouteLoss(reason);
      core.engine.startStream(44100);
      expect(measurePeak(core.process(input).left)).toBe(0);
    });

    test('sends monitorMuted only if the monitor was on', async () => {
      const core = await createRingingCore();
      const countEventsAfterLoss = () => {
        core.engine.handleRouteLoss(reason);
        return pollEventsNamed(core, 'monitorMuted').length;
      };
      expect([countEventsAfterLoss(), countEventsAfterLoss()]).toEqual([1, 0]);
    });

    test('ends when the monitor is turned on again', async () => {
      const core = await createRingingCore();
      core.engine.handleRouteLoss(reason);
      await core.audio.setMonitor({isEnabled: true});
      expect(measurePeak(core.process(input).left)).toBeGreaterThan(0.1);
    });
  },
);
