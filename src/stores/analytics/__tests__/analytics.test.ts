import { range } from 'es-toolkit';
import { flushPromises } from '../../../../test/helpers/data/TestDevice';
import { startStores } from '../../../../test/helpers/startStores';
import { BATCH_DELAY_MS } from '../eventQueue';

const EVENT = { type: 'screen_opened', screen: 'Home' };

let app;
beforeEach(async () => {
  app = await startStores();
});

const getBatches = () => app.services.analytics.sendEvents.mock.calls.map(([events]) => events);
const trackEvent = () => app.stores.analytics.trackEvent(EVENT);
const elapseBatchDelay = () => app.services.clock.advanceTime(BATCH_DELAY_MS);
const setAnalyticsOn = analyticsOn => app.stores.settings.updateState({ analyticsOn });
const raiseUncaughtError = isFatal => {
  const [listener] = app.services.crashSource.subscribe.mock.lastCall;
  return listener(new TypeError('Private text'), isFatal);
};
const flushAndRestart = async () => {
  await app.stores.persistence.flushWrites();
  app = await app.restartStores();
};

test('events within the batch delay are sent in one request', () => {
  trackEvent();
  app.stores.lists.createList({ title: 'Private text' });
  elapseBatchDelay();

  expect(getBatches()).toEqual([[EVENT, { type: 'list_created', source: 'manual' }]]);
});

test('no batch exceeds the size that the server accepts', () => {
  range(51).forEach(trackEvent);
  elapseBatchDelay();

  expect(getBatches().map(batch => batch.length)).toEqual([50, 1]);
});

test('queued events are sent when the app goes to the background', () => {
  trackEvent();
  app.services.lifecycle.setForeground(false);

  expect(getBatches()).toEqual([[EVENT]]);
});

test('a failed batch is dropped, not retried', async () => {
  app.services.analytics.sendEvents.mockRejectedValueOnce(new Error('Unreachable.'));
  app.stores.analytics.trackEvent({ type: 'ai_used' });
  elapseBatchDelay();
  await flushPromises();
  trackEvent();
  elapseBatchDelay();

  expect(getBatches()).toEqual([[{ type: 'ai_used' }], [EVENT]]);
});

test('an offline device makes no request', () => {
  app.services.connectivity.setOnline(false);
  trackEvent();
  elapseBatchDelay();

  expect(getBatches()).toEqual([]);
});

test('a non-fatal error joins the next batch', async () => {
  await raiseUncaughtError(false);
  elapseBatchDelay();

  expect(getBatches()).toMatchObject([[{ type: 'crash', errorType: 'TypeError', isFatal: false }]]);
});

test('a fatal crash is reported on the next start', async () => {
  await raiseUncaughtError(true);
  app = await app.restartStores();

  expect(getBatches()).toMatchObject([[{ type: 'crash', errorType: 'TypeError', isFatal: true }]]);
});

test('a fatal crash is reported only once', async () => {
  await raiseUncaughtError(true);
  await flushAndRestart();
  await flushAndRestart();

  expect(getBatches()).toEqual([]);
});

describe('turning analytics off', () => {
  test('stops new events', () => {
    setAnalyticsOn(false);
    trackEvent();
    elapseBatchDelay();

    expect(getBatches()).toEqual([]);
  });

  test('discards queued events', () => {
    trackEvent();
    setAnalyticsOn(false);
    setAnalyticsOn(true);
    elapseBatchDelay();

    expect(getBatches()).toEqual([]);
  });

  test('aborts only the requests that started before it', () => {
    trackEvent();
    elapseBatchDelay();
    setAnalyticsOn(false);
    setAnalyticsOn(true);
    trackEvent();
    elapseBatchDelay();

    const { calls } = app.services.analytics.sendEvents.mock;
    expect(calls.map(([, signal]) => signal.aborted)).toEqual([true, false]);
  });

  test('discards a stored crash', async () => {
    await raiseUncaughtError(true);
    setAnalyticsOn(false);
    setAnalyticsOn(true);
    await flushAndRestart();

    expect(getBatches()).toEqual([]);
  });

  test('stops a fatal crash from being stored', async () => {
    setAnalyticsOn(false);
    await raiseUncaughtError(true);

    expect([...app.services.storage.values.values()].join()).not.toContain('TypeError');
  });
});
