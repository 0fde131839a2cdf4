import { describe, expect, it, vi } from 'vitest';

import { restoreBackup } from './restore-backup';
import {
  buildJournalDataSet,
  createServicesWithData,
  exportArchive,
  openArchive,
  readUserData,
} from '../../test/backup-archives';
import { deleteOrphanedFiles } from '../journal';

const source = await createServicesWithData();
const archive = await exportArchive(source);
const newData = await readUserData(source);

/** Prepares a restore over other data. `beforeStep` runs before each of its reads and writes. */
async function prepareRestore(beforeStep = () => undefined) {
  const services = await createServicesWithData(
    buildJournalDataSet('Learn Spanish'),
    async (index) => Uint8Array.of(index),
  );
  const oldData = await readUserData(services);
  const backup = await openArchive(services, archive);
  const methods = [
    [backup.file, 'readBytes'],
    [services.fileStore, 'writeFile'],
    [services.fileStore, 'listFiles'],
    [services.fileStore, 'deleteFile'],
    [services.connection, 'executeScript'],
    [services.connection, 'executeStatement'],
    [services.keyValueStore, 'setItem'],
  ];

  async function runRestore(options) {
    let stepIndex = -1;
    for (const [target, name] of methods) {
      const method = target[name];
      vi.spyOn(target, name).mockImplementation(async (...parameters) => {
        stepIndex += 1;
        beforeStep(stepIndex, name === 'executeScript' ? parameters[0] : name);
        return method(...parameters);
      });
    }
    return restoreBackup(services, backup, options).finally(() => vi.restoreAllMocks());
  }

  return { services, oldData, runRestore };
}

function failWhen(shouldFail) {
  return (stepIndex) => {
    if (shouldFail(stepIndex)) throw new Error(`Injected failure at step ${stepIndex}`);
  };
}

const steps = [];
await (await prepareRestore((index, name) => steps.push({ index, name }))).runRestore();
const commitIndex = steps.findIndex(({ name }) => name === 'COMMIT');

describe.each(steps.slice(0, commitIndex + 1))('a failure at step $index, $name', ({ index }) => {
  it('leaves the old data whole', async () => {
    const { services, oldData, runRestore } = await prepareRestore(
      failWhen((step) => step === index),
    );

    await expect(runRestore()).rejects.toThrow();

    expect(await readUserData(services)).toEqual(oldData);
  });

  it('leaves no new photo file', async () => {
    const { services, oldData, runRestore } = await prepareRestore(
      failWhen((step) => step === index),
    );

    await expect(runRestore()).rejects.toThrow();

    expect(services.fileStore.files.size).toBe(oldData.photos.length);
  });
});

describe('a failure after the commit', () => {
  it.each(steps.slice(commitIndex + 1))(
    'at step $index, $name, leaves the new data whole',
    async ({ index }) => {
      const { services, runRestore } = await prepareRestore(failWhen((step) => step === index));

      await runRestore();

      expect(await readUserData(services)).toEqual(newData);
    },
  );

  it('reports preferences that could not be stored', async () => {
    const { runRestore } = await prepareRestore(failWhen((step) => steps[step].name === 'setItem'));

    expect(await runRestore()).toEqual({ arePreferencesRestored: false });
  });
});

describe('a cancellation', () => {
  it.each(steps.slice(0, commitIndex))(
    'at step $index, $name, leaves the old data whole',
    async ({ index }) => {
      const controller = new AbortController();
      const { services, oldData, runRestore } = await prepareRestore(
        (step) => step === index && controller.abort(),
      );

      await expect(runRestore({ signal: controller.signal })).rejects.toMatchObject({
        reason: 'cancelled',
      });

      expect(await readUserData(services)).toEqual(oldData);
    },
  );
});

describe.each(steps)('a kill at step $index, $name', ({ index }) => {
  /** No later step takes effect. On the next launch, SQLite rolls back an open transaction. */
  async function killAndRelaunch() {
    const restore = await prepareRestore(failWhen((step) => step >= index));
    await Promise.allSettled([restore.runRestore()]);
    await Promise.allSettled([restore.services.connection.executeScript('ROLLBACK')]);
    await deleteOrphanedFiles(restore.services);
    return restore;
  }

  it('leaves all the old data or all the new, and only its files', async () => {
    const { services, oldData } = await killAndRelaunch();
    const expectedData = index > commitIndex ? newData : oldData;

    expect(await readUserData(services)).toEqual(expectedData);
    expect(services.fileStore.files.size).toBe(expectedData.photos.length);
  });
});

describe('a disk that fills up during the restore', () => {
  it('is reported as insufficientSpace', async () => {
    const { services, runRestore } = await prepareRestore();
    services.fileStore.freeByteCount = 0;

    await expect(runRestore()).rejects.toMatchObject({ reason: 'insufficientSpace' });
  });
});
