import { array, assert, asyncProperty, constantFrom, integer, record } from 'fast-check';

import { buildOperation, createSimulation } from '../support/queueSimulation';

const OFFLINE = Array(50).fill('lostRequest');

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

/** Launches a process that sends nothing until `startSending`. */
async function launchPaused(simulation, operations, userId) {
  const { queue, started, killProcess } = simulation.launchProcess(userId);
  await started;
  queue.stopSending();
  const ids = [];
  for (const operation of operations) ids.push(await queue.enqueueOperation(operation));
  await queue.flushQueue();
  return { queue, ids, killProcess };
}

function listNames(simulation) {
  return simulation.listWrites().map(({ name }) => name);
}

describe('write queue', () => {
  it('sends a body with the keys of its uploaded attachments', async () => {
    const simulation = createSimulation();
    const { queue } = await launchPaused(simulation, [buildOperation('a', { photoCount: 2 })]);

    await queue.startSending();

    expect(simulation.listWrites()).toMatchObject([{ photoKeys: ['a/0', 'a/1'] }]);
  });

  it('retries by itself after the backoff', async () => {
    const simulation = createSimulation({ callFaults: ['serverError'] });
    const { queue } = await launchPaused(simulation, [buildOperation('a')]);
    await queue.startSending();

    await jest.advanceTimersByTimeAsync(1000);

    expect(listNames(simulation)).toEqual(['a']);
  });

  it('holds up only the later operations of a refused one’s record', async () => {
    const simulation = createSimulation({ callFaults: ['refusal'] });
    const operations = [
      buildOperation('a'),
      buildOperation('b'),
      buildOperation('c', { recordKey: 'other' }),
    ];
    const { queue } = await launchPaused(simulation, operations);

    await queue.startSending();

    expect(listNames(simulation)).toEqual(['c']);
  });

  it('keeps the reason of a refusal across a restart', async () => {
    const simulation = createSimulation({ callFaults: ['refusal'] });
    await (await launchPaused(simulation, [buildOperation('a')])).queue.startSending();

    const { queue } = await launchPaused(simulation, []);

    expect(queue.getOperations()).toMatchObject([{ status: 'failed', errorCode: 'invalid_state' }]);
  });

  it('sends an edited operation in the position of the one that it replaces', async () => {
    const simulation = createSimulation({ callFaults: ['refusal'] });
    const { queue, ids } = await launchPaused(simulation, [
      buildOperation('a'),
      buildOperation('b'),
    ]);
    await queue.startSending();

    await queue.enqueueOperation(buildOperation('edited'), { replacedId: ids[0] });
    await queue.flushQueue();

    expect(listNames(simulation)).toEqual(['edited', 'b']);
  });

  it('deletes the attachments of a discarded operation', async () => {
    const simulation = createSimulation();
    const { queue, ids } = await launchPaused(simulation, [buildOperation('a', { photoCount: 2 })]);

    await queue.discardOperation(ids[0]);

    expect(simulation.fileSystem.urisByPath.size).toBe(0);
  });

  it('sends three operations once and in order after a 401, a new sign-in and a 500', async () => {
    const simulation = createSimulation({ callFaults: ['expiredToken', null, 'serverError'] });
    const { queue } = await launchPaused(
      simulation,
      ['a', 'b', 'c'].map((name) => buildOperation(name)),
    );
    await queue.startSending();

    await simulation.launchProcess().started;
    await jest.advanceTimersByTimeAsync(1000);

    expect(listNames(simulation)).toEqual(['a', 'b', 'c']);
  });

  it('sends all four photos after the third was interrupted and the app restarted', async () => {
    const simulation = createSimulation({ callFaults: [null, null, 'lostRequest'] });
    const { queue, killProcess } = await launchPaused(simulation, [
      buildOperation('a', { photoCount: 4 }),
    ]);
    await queue.startSending();
    killProcess();

    await simulation.launchProcess().started;

    expect(simulation.listWrites()).toMatchObject([{ photoKeys: ['a/0', 'a/1', 'a/2', 'a/3'] }]);
  });

  it('shows no operation to another account', async () => {
    const simulation = createSimulation({ callFaults: [...OFFLINE] });
    await launchPaused(simulation, [buildOperation('a')], 'karin');

    const { queue } = await launchPaused(simulation, [], 'oliver');

    expect(queue.getOperations()).toEqual([]);
  });

  it('leaves no attachment behind when the entry cannot be stored', async () => {
    const simulation = createSimulation();
    const { queue } = await launchPaused(simulation, []);
    simulation.storage.isFull = true;

    const enqueueing = queue.enqueueOperation(buildOperation('a', { photoCount: 2 }));

    await expect(enqueueing).rejects.toMatchObject({ code: 'device_storage_full' });
    expect(simulation.fileSystem.urisByPath.size).toBe(0);
  });

  it('sends an operation that was stored in format version 1', async () => {
    const simulation = createSimulation();
    const entry = {
      ...{ version: 1, id: 'id', userId: 'user', sequence: 0, status: 'pending', kind: 'test' },
      ...{ recordKey: 'record', path: '/records', body: { photoKey: { attachmentIndex: 0 } } },
      attachments: [
        { path: 'queue-user/id-0', name: 'photo.jpg', mime: 'image/jpeg', purpose: 'photo' },
      ],
    };
    await simulation.storage.setItem('operation:user:id', JSON.stringify(entry));
    await simulation.fileSystem.storeFile('content', 'queue-user/id-0');

    await simulation.launchProcess().started;

    expect(simulation.listWrites()).toEqual([{ photoKey: 'content' }]);
  });
});

describe('write queue under random faults', () => {
  const scheduleArbitrary = record({
    inputs: array(
      record({ recordKey: constantFrom('x', 'y', 'z'), photoCount: integer({ min: 0, max: 3 }) }),
      { minLength: 1, maxLength: 8, size: 'max' },
    ),
    callFaults: array(
      constantFrom(null, null, 'lostRequest', 'lostResponse', 'serverError', 'expiredToken'),
      { maxLength: 30, size: 'max' },
    ),
    kills: array(constantFrom(...Array(8).fill(null), 'before', 'after'), {
      maxLength: 80,
      size: 'max',
    }),
  });

  /** Returns the names of the operations whose enqueueing returned before a kill. */
  async function runSchedule(simulation, inputs) {
    const acknowledgedNames = [];
    let appProcess = simulation.launchProcess();
    for (const [name, input] of inputs.entries()) {
      const id = await Promise.race([
        appProcess.queue.enqueueOperation(buildOperation(name, input)),
        appProcess.killed,
      ]);
      if (id) acknowledgedNames.push(name);
      if (appProcess.isKilled) appProcess = simulation.launchProcess();
    }
    do {
      appProcess.killProcess();
      appProcess = simulation.launchProcess();
      await Promise.race([appProcess.started, appProcess.killed]);
    } while (appProcess.isKilled || appProcess.queue.getOperations().length > 0);
    return acknowledgedNames;
  }

  function checkSchedules(checkOutcome) {
    const property = asyncProperty(scheduleArbitrary, async ({ inputs, callFaults, kills }) => {
      const simulation = createSimulation({ callFaults: [...callFaults], kills: [...kills] });
      checkOutcome({
        simulation,
        inputs,
        acknowledgedNames: await runSchedule(simulation, inputs),
      });
    });
    return assert(property, { seed: 2027, numRuns: 500 });
  }

  it('delivers every acknowledged operation exactly once', () =>
    checkSchedules(({ simulation, acknowledgedNames }) => {
      const deliveredNames = listNames(simulation).filter((name) =>
        acknowledgedNames.includes(name),
      );
      expect(deliveredNames.sort()).toEqual(acknowledgedNames);
    }));

  it('keeps the order within each record', () =>
    checkSchedules(({ simulation }) => {
      for (const key of ['x', 'y', 'z']) {
        const names = simulation
          .listWrites()
          .filter(({ recordKey }) => recordKey === key)
          .map(({ name }) => name);
        expect(names).toEqual([...names].sort());
      }
    }));

  it('delivers every attachment with its operation', () =>
    checkSchedules(({ simulation, inputs }) => {
      for (const { name, photoKeys } of simulation.listWrites()) {
        expect(photoKeys).toEqual(
          buildOperation(name, inputs[name]).attachments.map(({ uri }) => uri),
        );
      }
    }));

  it('leaves no entry or attachment on the phone', () =>
    checkSchedules(({ simulation }) => {
      expect([...simulation.storage.entries, ...simulation.fileSystem.urisByPath]).toEqual([]);
    }));
});
