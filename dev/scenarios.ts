import type { Database } from '@/database/connection';
import type { RowIdentitySource } from '@/database/row-identity';

import { isReadStatement, isWriteStatement } from '@/dev/intercept-sql';
import { seedCalculations } from '@/dev/sample-data/calculations';
import { seedExtremeValues, seedOneLoss } from '@/dev/sample-data/edge-cases';
import { seedShopLedger } from '@/dev/sample-data/shop-ledger';

/** A state of the app, selected with `?scenario=` and held in an in-memory database. */
export type Scenario = {
  seedDatabase?: (database: Database, identity: RowIdentitySource) => Promise<void>;
  /** Runs before each of the app's statements. It can delay the statement or throw. */
  onStatement?: (sql: string) => void | Promise<void>;
};

function rejectStatements(isAffected: (sql: string) => boolean): Scenario['onStatement'] {
  return (sql) => {
    if (isAffected(sql)) throw new Error(`Scenario rejected the statement: ${sql}`);
  };
}

function suspendStatements(isAffected: (sql: string) => boolean): Scenario['onStatement'] {
  return (sql) => (isAffected(sql) ? new Promise(() => undefined) : undefined);
}

const SCENARIOS: Record<string, Scenario> = {
  empty: {},
  demo: {
    async seedDatabase(database, identity) {
      await seedShopLedger(database, identity, {
        transactionCount: 8 * 365,
        transactionsPerDay: 8,
      });
      await seedCalculations(database, identity);
    },
  },
  large: {
    seedDatabase: (database, identity) =>
      seedShopLedger(database, identity, { transactionCount: 20_000, transactionsPerDay: 55 }),
  },
  extremes: { seedDatabase: seedExtremeValues },
  loss: { seedDatabase: seedOneLoss },
  loading: { onStatement: suspendStatements(isReadStatement) },
  saving: { seedDatabase: seedOneLoss, onStatement: suspendStatements(isWriteStatement) },
  'read-failure': { onStatement: rejectStatements(isReadStatement) },
  'write-failure': { seedDatabase: seedOneLoss, onStatement: rejectStatements(isWriteStatement) },
  'open-failure': { onStatement: rejectStatements(() => true) },
  'newer-version': { seedDatabase: (database) => database.runScript('PRAGMA user_version = 999') },
};

export function findScenario(name: string): Scenario {
  const scenario = SCENARIOS[name];
  if (scenario) return scenario;
  throw new Error(
    `Unknown scenario "${name}". Expected one of: ${Object.keys(SCENARIOS).join(', ')}`,
  );
}
