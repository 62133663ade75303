import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { createRepositories } from '@/database/repositories';
import { interceptSql } from '@/dev/intercept-sql';
import { DATABASE_FILE, openAppDatabase } from '@/services/app-database';
import { createFaultInjector } from '@/test/support/fault-injector';
import { createNodeFiles } from '@/test/support/node-files';
import { openSqliteConnection } from '@/test/support/sqlite-connection';

/** A Friday. */
export const TODAY = '2027-01-08';

const openConnections = [];
const temporaryDirectories = [];

afterAll(async () => {
  for (const connection of openConnections) await connection.closeAsync();
  for (const directory of temporaryDirectories) fs.rmSync(directory, { recursive: true });
});

/** Storage services with a fixed clock, sequential ids and, by default, an in-memory database. */
export function createStorageServices({ localTime = `${TODAY}T18:42`, isOnDisk = false } = {}) {
  const rootDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'ginti-test-'));
  temporaryDirectories.push(rootDirectory);
  const { files, system } = createNodeFiles(rootDirectory);
  const faults = createFaultInjector();
  const statements = [];
  let timestamp = new Date(localTime).getTime();
  let idCount = 0;

  return {
    files,
    system,
    faults,
    statements,
    clock: {
      getTimestamp: () => timestamp,
      setLocalTime(nextLocalTime) {
        timestamp = new Date(nextLocalTime).getTime();
      },
    },
    generateId: () => `id-${++idCount}`,
    async openDatabase(file) {
      const isInMemory = file.name === DATABASE_FILE.name && !isOnDisk;
      const connection = openSqliteConnection(isInMemory ? ':memory:' : files.getPath(file));
      openConnections.push(connection);
      return interceptSql(connection, (sql, parameters) => {
        faults.checkStatement(sql);
        statements.push({ sql, parameters });
      });
    },
    /** Closes every connection, as the end of the app's process does. */
    async closeConnections() {
      for (const connection of openConnections) await connection.closeAsync();
    },
  };
}

/** Opens a migrated database with the real repositories. */
export async function openTestStorage(options = {}) {
  const services = createStorageServices(options);
  const database = await openAppDatabase(services);
  return { ...services, database, ...createRepositories(database, services) };
}

export function createDraft(overrides = {}) {
  return { type: 'sale', amount: 100_00, categoryId: null, date: TODAY, note: null, ...overrides };
}

/** Adds transactions in order. A `category` name is created on its first use. */
export async function addTransactions({ transactionRepo, categoryRepo }, transactions) {
  const addedTransactions = [];
  for (const { category: name, ...overrides } of transactions) {
    const draft = createDraft(overrides);
    if (name) {
      const categories = await categoryRepo.listCategories();
      const category =
        categories.find((candidate) => candidate.name === name && candidate.type === draft.type) ??
        (await categoryRepo.addCategory({ name, type: draft.type }));
      draft.categoryId = category.id;
    }
    addedTransactions.push(await transactionRepo.addTransaction(draft));
  }
  return addedTransactions;
}

export function listAllTransactions({ transactionRepo }, filter = {}) {
  return transactionRepo.listLedgerRows(filter, { limit: 100_000 });
}

export function listAllEntries({ historyRepo }, filter = {}) {
  return historyRepo.listEntries(filter, { limit: 100_000 });
}

export async function dumpTables({ database }) {
  return {
    categories: await database.selectRows('SELECT * FROM categories ORDER BY id'),
    transactions: await database.selectRows('SELECT * FROM transactions ORDER BY sequence'),
    history: await database.selectRows('SELECT * FROM history ORDER BY sequence'),
  };
}
