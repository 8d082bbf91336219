import { createFakeNetwork } from '../../dev/fakes/system';
import { MAX_CACHE_CHARACTER_COUNT, serializeCache } from '../../src/offline/readCache';
import { applyOperations, calculateWorkedSeconds } from '../../src/offline/visitProgress';
import { createConnectivity } from '../../src/services/connectivity';
import { buildCheckInOperation, buildEventOperation } from '../../src/services/visitWork';
import { buildRecord } from '../support/records';

const AT = '2027-01-11T09:00:00.000Z';
const POSITION = { lat: 36.5957, lng: -4.6373 };

describe('a visit with queued steps', () => {
  const visit = buildRecord('VisitDetail', { status: 'scheduled', property: POSITION });

  it.each([
    [null, { lat: 36.59704 }],
    ['too_far', { lat: 36.59706 }],
    ['position_uncertain', { lat: 36.5975, accuracyM: 300 }],
    ['position_mocked', { mocked: true }],
  ])('has check-in flag %s for %j', (expectedFlag, position) => {
    const operation = buildCheckInOperation(visit, { ...POSITION, ...position }, AT);

    expect(applyOperations(visit, [operation]).checkIn.flag).toBe(expectedFlag);
  });

  it('shows an event once when the server already has it', () => {
    const operation = buildEventOperation(visit, 'start', { uri: 'photo' }, AT);

    expect(applyOperations(visit, [operation, operation]).events).toHaveLength(1);
  });

  it('counts no time for a pause', () => {
    const events = [
      { type: 'start', at: '2027-01-11T09:00Z' },
      { type: 'pause', at: '2027-01-11T09:10Z' },
      { type: 'resume', at: '2027-01-11T10:00Z' },
    ];

    expect(calculateWorkedSeconds({ events }, Date.parse('2027-01-11T10:05Z'))).toBe(15 * 60);
  });

  it('counts no negative time when the clock moved back', () => {
    const events = [
      { type: 'start', at: '2027-01-11T09:00Z' },
      { type: 'finish', at: '2027-01-11T08:00Z' },
    ];

    expect(calculateWorkedSeconds({ events }, Date.now())).toBe(0);
  });
});

describe('the read cache', () => {
  it('drops the oldest query past its cap', () => {
    const data = 'x'.repeat(MAX_CACHE_CHARACTER_COUNT * 0.4);
    const queries = [1, 3, 2].map((dataUpdatedAt) => ({ state: { data, dataUpdatedAt } }));

    const stored = JSON.parse(serializeCache({ clientState: { queries } }));

    expect(stored.clientState.queries.map(({ state }) => state.dataUpdatedAt)).toEqual([3, 2]);
  });
});

describe('connectivity', () => {
  it('probes an unreachable server until it answers, although the network is connected', async () => {
    jest.useFakeTimers();
    const connectivity = createConnectivity(createFakeNetwork());
    const probeServer = jest
      .fn()
      .mockRejectedValueOnce(new Error('unreachable'))
      .mockImplementation(async () => connectivity.setState(true));
    connectivity.startMonitoring(probeServer);

    connectivity.setState(false);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(probeServer).toHaveBeenCalledTimes(2);
  });
});
