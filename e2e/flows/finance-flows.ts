import type { Flow } from '@/e2e/flows/flow';
import type { AppDriver } from '@/e2e/support/app-driver';
import { LARGEST_INPUTS, TYPICAL_INPUTS } from '@/test/support/finance-inputs';

/** Reveals the fields that LARGEST_INPUTS fills. */
export async function expandForm(app: AppDriver, toolName: string) {
  if (toolName === 'EMI') await app.pressButton('More options');
  if (toolName === 'GST') await app.selectOption('Custom');
  if (toolName === 'Interest') await app.selectOption('Compound');
  if (toolName === 'Loan Comparison') {
    await app.pressButton('Add another offer');
    await app.pressButton('Add another offer');
  }
}

function createToolFlow(toolName: string): Flow {
  return {
    name: `finance-${toolName.toLowerCase().replace(/\W+/g, '-')}`,
    scenario: 'empty',
    async visitStates(app, inspectState) {
      await app.openTab('Finance');
      await app.pressButton(toolName);
      await inspectState('empty');
      await app.fillFields(TYPICAL_INPUTS[toolName]!);
      await app.pressButton('Calculate');
      await inspectState('result');
      await expandForm(app, toolName);
      await app.fillFields(LARGEST_INPUTS[toolName]!);
      await inspectState('largest-input');
      await app.pressButton('Calculate');
      await inspectState('largest');
    },
  };
}

export const FINANCE_FLOWS: Flow[] = [
  ...Object.keys(TYPICAL_INPUTS).map(createToolFlow),
  {
    name: 'finance',
    scenario: 'write-failure',
    async visitStates(app, inspectState) {
      await app.openTab('Finance');
      await inspectState('hub');
      await app.pressButton('Discount');
      await app.fillFields({ 'Original price': '2499', Discount: '120' });
      await inspectState('invalid');
      await app.fillFields({ Discount: '12' });
      await app.pressButton('Calculate');
      await inspectState('unsaved');
    },
  },
];
