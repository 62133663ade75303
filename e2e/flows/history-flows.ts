import type { Flow } from '@/e2e/flows/flow';

function createListFlow(scenario: string): Flow {
  return {
    name: `history-${scenario}`,
    scenario,
    async visitStates(app, inspectState) {
      await app.openTab('History');
      await inspectState('list');
    },
  };
}

export const HISTORY_FLOWS: Flow[] = [
  ...['empty', 'extremes', 'loading', 'read-failure'].map(createListFlow),
  {
    name: 'history',
    scenario: 'demo',
    async visitStates(app, inspectState) {
      await app.openTab('History');
      await inspectState('list');
      await app.pressButton('Clear history');
      await inspectState('clear');
      await app.pressButton('Cancel');
      await app.pressButton(/^Finance tool filter/);
      await inspectState('tool');
      await app.selectOption('SIP');
      await inspectState('no-matches');
      await app.pressButton('Clear search and filters');
      await app.dragRowLeft(/^12 \+ 7/);
      await inspectState('swipe');
      await app.page.mouse.up();
      await inspectState('undo');
    },
  },
];
