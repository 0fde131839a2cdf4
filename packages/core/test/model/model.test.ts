import assert from 'node:assert/strict';

import { expect, it } from 'vitest';

import { pickCommand } from './commands';
import { createFaultyServices, FAULT_SOURCES } from './faulty-services';
import {
  assertFilesMatchRows,
  assertHistoryUnchanged,
  assertInvariants,
  assertRemindersMatch,
} from './invariants';
import { normalizeModel, readStoredState, toModel } from './model';
import { createRandom } from './random';
import { deleteOrphanedFiles, getToday, openDatabase, reconcileReminders } from '../../src';

const SEEDS = Array.from({ length: 8 }, (_, index) => `seed-${index}`);
const STEP_COUNT = 250;

function pickFault(random) {
  if (random.getBoolean(0.4)) return null;
  return {
    source: random.pickItem(FAULT_SOURCES),
    callIndex: random.getInteger(0, random.pickItem([1, 4, 16])),
    isFatal: random.getBoolean(0.3),
  };
}

async function launchApp(services) {
  services.database = await openDatabase(services.connection);
  await Promise.all([deleteOrphanedFiles(services), reconcileReminders(services)]);
}

/** Runs `command` as the app does: a reconciliation follows a success, and cannot fail it. */
async function runCommand(services, command) {
  try {
    await command.run();
  } catch (error) {
    if (error.name === 'AssertionError') throw error;
    if (services.faultInjector.hasFailed()) return 'failed';
    if (command.isInvalid) return 'rejected';
    throw error;
  }
  assert(!command.isInvalid, 'An invalid command was accepted');
  await reconcileReminders(services).catch(() => undefined);
  return 'succeeded';
}

async function runStep({ services, random, model }, command, fault, previousState) {
  services.faultInjector.setFault(fault);
  const outcome = await runCommand(services, command);
  const hasFailed = services.faultInjector.hasFailed();
  services.faultInjector.setFault(null);
  services.notifier.fireDueNotifications(services.clock);

  // Most nonfatal faults get no launch, so that later operations meet what they left behind.
  const shouldLaunch = (hasFailed && fault.isFatal) || random.getBoolean(0.05);
  if (shouldLaunch) await launchApp(services);

  const state = await readStoredState(services);
  const storedModel = toModel(services, state);
  if (outcome === 'succeeded') assert.deepEqual(storedModel, normalizeModel(model));
  else assert.deepEqual(state, { ...previousState, reminders: state.reminders });

  assertInvariants(state);
  if (command.name !== 'restoreBackup') assertHistoryUnchanged(state, previousState);
  if (shouldLaunch) assertFilesMatchRows(services, state);
  if (shouldLaunch || (outcome === 'succeeded' && !hasFailed))
    assertRemindersMatch(services, state);
  return { outcome, state };
}

it.each(SEEDS)(
  `keeps rows, files and notifications consistent over ${STEP_COUNT} operations from %s`,
  { timeout: 60_000 },
  async (seed) => {
    const random = createRandom(seed);
    const services = await createFaultyServices(random.getId);
    const sharedContext = { services, random, createId: random.getId, backups: [] };
    const outcomes = new Set();
    let state = await readStoredState(services);

    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
      const model = toModel(services, state);
      const context = { ...sharedContext, model, today: getToday(services.clock) };
      const command = pickCommand(context, state.goals);
      const fault = pickFault(random);

      const result = await runStep(context, command, fault, state).catch((cause) => {
        const step = `Step ${stepIndex} (${command.name}, fault ${JSON.stringify(fault)})`;
        throw new Error(`${step} failed`, { cause });
      });
      outcomes.add(result.outcome);
      state = result.state;
    }

    expect(outcomes).toEqual(new Set(['succeeded', 'rejected', 'failed']));
  },
);
