import type { Flow } from '@/e2e/flows/flow';

export const CALCULATOR_FLOWS: Flow[] = [
  {
    name: 'calculator',
    scenario: 'demo',
    async visitStates(app, inspectState) {
      await app.pressKeys('340+65×14');
      await inspectState('standard');
      await app.pressButton('Recent calculations');
      await inspectState('recent');
      await app.pressButton('Close');
      await app.selectOption('Scientific');
      await app.pressKeys('Csin(30)+√(16');
      await inspectState('scientific');
      await app.pressButton('Inverse functions');
      await app.pressKeys('C999999999.99×123456789+987654321÷0=');
      await inspectState('error');
    },
  },
  {
    name: 'calculator-new',
    scenario: 'empty',
    async visitStates(app, inspectState) {
      await inspectState('empty');
      await app.pressKeys('12+7×3=');
      await app.pressButton('Copy result');
      await inspectState('copied');
    },
  },
];
