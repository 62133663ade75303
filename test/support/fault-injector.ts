import { isReadStatement, isWriteStatement } from '@/dev/intercept-sql';

/** Statements that clean up after a failure and cannot themselves fail for lack of space. */
const CLEANUP_STATEMENT = /^\s*(ROLLBACK|DETACH)/;

export function createFaultInjector() {
  let shouldFail: ((sql: string) => boolean) | null = null;

  function failOnce(predicate: (sql: string) => boolean) {
    shouldFail = predicate;
  }

  return {
    checkStatement(sql: string) {
      if (!shouldFail?.(sql)) return;
      shouldFail = null;
      throw new Error('Injected failure: database or disk is full');
    },
    failNextWrite: () => failOnce(isWriteStatement),
    failNextRead: () => failOnce(isReadStatement),
    failNextMatch: (pattern: RegExp) => failOnce((sql) => pattern.test(sql)),
    /** Fails the statement at `index`, counted from now. */
    failStatementAt(index: number) {
      let statementCount = 0;
      failOnce((sql) => !CLEANUP_STATEMENT.test(sql) && statementCount++ === index);
    },
    hasPendingFault: () => shouldFail !== null,
    clearFault() {
      shouldFail = null;
    },
  };
}
