import * as fc from 'fast-check';

import { buildOpenTasksQuery } from '@core/queries/tasks';
import {
  buildCreateMutation,
  buildDeleteMutation,
  buildUpdateMutation,
  type Mutation,
} from '@core/records/mutation';
import type { Task } from '@core/records/task';
import { buildTask } from '@core/testing/builders';

import { subscribeToQuery } from '../cache/subscription-thunks';
import { createQuerySelector, selectRecord } from '../record-selectors';
import { createMemoryStorage, createTestStore } from '../testing/test-store';

import { enqueueMutations } from './queue-thunks';

const taskIdArbitrary = fc.constantFrom('a', 'b', 'c');
const stepArbitrary = fc.oneof(
  { weight: 4, arbitrary: fc.tuple(fc.constant('editTask'), taskIdArbitrary) },
  fc.tuple(fc.constant('deleteTask'), taskIdArbitrary),
  fc.tuple(fc.constant('editOnOtherDevice'), taskIdArbitrary),
  fc.tuple(fc.constant('deleteOnOtherDevice'), taskIdArbitrary),
  { weight: 2, arbitrary: fc.tuple(fc.constant('setOnline'), fc.boolean()) },
  {
    weight: 2,
    arbitrary: fc.tuple(fc.constant('advanceTime'), fc.constantFrom(0, 60, 120, 2_000)),
  },
  fc.tuple(fc.constant('loseAcknowledgement')),
  fc.tuple(fc.constant('killAndRelaunch')),
);
const scenarioArbitrary = fc.array(stepArbitrary, { minLength: 10, maxLength: 40 });
const PARAMETERS = { seed: 20270109, numRuns: 500 };
const ONE_WAY_LATENCY_MS = 50;

function waitForLatency(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, ONE_WAY_LATENCY_MS));
}

async function createSimulation() {
  const storedValues = new Map<string, string>();
  const testStore = await createTestStore({ storage: createMemoryStorage(storedValues) });
  const { gateway } = testStore;
  const acceptedBatches: Mutation[][] = [];
  let lostAcknowledgementCount = 0;
  let editCount = 0;

  const commitBatch = gateway.commitBatch.bind(gateway);
  gateway.commitBatch = async (userId, batch) => {
    await waitForLatency();
    const result = await commitBatch(userId, batch);
    await waitForLatency();
    if (lostAcknowledgementCount === 0) return result;
    lostAcknowledgementCount -= 1;
    return { status: 'unavailable' };
  };
  testStore.store.dispatch(subscribeToQuery(buildOpenTasksQuery()));

  function buildEdit(id: string, task?: Task | null): Mutation {
    editCount += 1;
    const title = `Edit ${editCount}`;
    return task
      ? buildUpdateMutation('tasks', task, { title })
      : buildCreateMutation('tasks', buildTask({ id, title }));
  }

  async function submitMutation(mutation: Mutation): Promise<void> {
    await testStore.store.dispatch(enqueueMutations([mutation]));
    acceptedBatches.push([mutation]);
  }

  const actions = {
    editTask: (id: string) =>
      submitMutation(buildEdit(id, selectRecord(testStore.store.getState(), 'tasks', id))),
    deleteTask: (id: string) => submitMutation(buildDeleteMutation('tasks', id)),
    editOnOtherDevice(id: string) {
      const task = gateway.listRecords('tasks').find((candidate) => candidate.id === id);
      gateway.applyMutations([buildEdit(id, task)]);
    },
    deleteOnOtherDevice: (id: string) => gateway.applyMutations([buildDeleteMutation('tasks', id)]),
    setOnline: testStore.setOnline,
    advanceTime: (durationMs: number) => jest.advanceTimersByTimeAsync(durationMs),
    loseAcknowledgement: () => (lostAcknowledgementCount += 1),
    // A killed process writes nothing more, so the writes of the orderly close are reverted.
    async killAndRelaunch() {
      const valuesAtKill = new Map(storedValues);
      await testStore.close();
      storedValues.clear();
      valuesAtKill.forEach((value, key) => storedValues.set(key, value));
      await testStore.restart();
      testStore.store.dispatch(subscribeToQuery(buildOpenTasksQuery()));
    },
  };
  return { testStore, acceptedBatches, actions };
}

/** Runs `steps`, then reconnects and lets every retry happen. */
async function runScenario(steps: [string, ...unknown[]][]) {
  const { testStore, acceptedBatches, actions } = await createSimulation();
  for (const [name, argument] of steps) await actions[name](argument);
  testStore.setOnline(true);
  await jest.runAllTimersAsync();
  await testStore.close();
  return { testStore, acceptedBatches };
}

beforeEach(() => jest.useFakeTimers());

describe('with edits, disconnections, lost acknowledgements and restarts interleaved', () => {
  it('commits every edit exactly once, in order', async () => {
    const property = fc.asyncProperty(scenarioArbitrary, async (steps) => {
      const { testStore, acceptedBatches } = await runScenario(steps);

      expect(testStore.gateway.committedBatches.map(({ mutations }) => mutations)).toEqual(
        acceptedBatches,
      );
    });

    await fc.assert(property, PARAMETERS);
  });

  it('ends with the same records as the server', async () => {
    const property = fc.asyncProperty(scenarioArbitrary, async (steps) => {
      const { testStore } = await runScenario(steps);

      const visibleTasks = createQuerySelector(buildOpenTasksQuery())(testStore.store.getState());
      expect(new Set(visibleTasks)).toEqual(new Set(testStore.gateway.listRecords('tasks')));
    });

    await fc.assert(property, PARAMETERS);
  });
});
