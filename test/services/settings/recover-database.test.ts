import { DATABASE_FILE } from '@/services/app-database';
import { restoreIntoNewDatabase } from '@/services/settings/recover-database';
import { createBackupBytes, ignoreProgress, stageBytes } from '@/test/support/data-transfers';
import { createStorageServices } from '@/test/support/test-storage';

async function stageRecovery() {
  const services = createStorageServices({ isOnDisk: true });
  for (const name of ['ginti.db', 'ginti.db-wal']) {
    services.files.appendText({ ...DATABASE_FILE, name }, 'Damaged');
  }
  await stageBytes(services, await createBackupBytes([{}]));
  return services;
}

function throwFileError() {
  throw new Error('File is busy');
}

test('puts the database back when its WAL cannot be renamed', async () => {
  const services = await stageRecovery();
  const { moveFile } = services.files;
  jest
    .spyOn(services.files, 'moveFile')
    .mockImplementationOnce(moveFile)
    .mockImplementationOnce(throwFileError);

  await expect(restoreIntoNewDatabase(services, ignoreProgress)).rejects.toThrow('File is busy');

  expect(services.files.listFiles('database').map(({ name }) => name)).toEqual([
    'ginti.db',
    'ginti.db-wal',
  ]);
});

test('reports a committed recovery as done when its working copy cannot be deleted', async () => {
  const services = await stageRecovery();
  jest.spyOn(services.files, 'deleteFile').mockImplementation(throwFileError);

  await expect(restoreIntoNewDatabase(services, ignoreProgress)).resolves.toBeUndefined();
});
