import { isReadStatement, isWriteStatement } from '@/dev/intercept-sql';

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
      failOnce(() => statementCount++ === index);
    },
    hasPendingFault: () => shouldFail !== null,
    clearFault() {
      shouldFail = null;
    },
  };
}
