import type { Flow } from '@/e2e/flows/flow';

function createSectionsFlow(scenario: string): Flow {
  return {
    name: `business-${scenario}`,
    scenario,
    async visitStates(app, inspectState) {
      await app.openTab('Business');
      for (const section of ['Today', 'Ledger', 'Summaries']) {
        await app.openTab(section);
        await inspectState(section.toLowerCase());
      }
      await app.scrollDown(450);
      await inspectState('breakdown');
      await app.pressButton('Categories');
      await inspectState('categories');
    },
  };
}

function createSaveFlow(scenario: string): Flow {
  return {
    name: `form-${scenario}`,
    scenario,
    async visitStates(app, inspectState) {
      await app.pressKeys('300');
      await app.pressButton('Add to ledger');
      await app.pressButton('Save');
      await inspectState('save');
      await app.pressButton('New category…');
      await app.fillFields({ 'Category name': 'Dairy' });
      await app.pressButton('Add');
      await inspectState('category');
    },
  };
}

export const BUSINESS_FLOWS: Flow[] = [
  ...['demo', 'empty', 'loss', 'extremes', 'loading', 'read-failure'].map(createSectionsFlow),
  ...['saving', 'write-failure'].map(createSaveFlow),
  {
    name: 'filters',
    scenario: 'demo',
    async visitStates(app, inspectState) {
      await app.openTab('Business');
      await app.waitForText('Transport');
      await app.scrollDown(400);
      await inspectState('today-collapsed');
      await app.openTab('Summaries');
      await app.selectOption('Monthly');
      await inspectState('monthly');
      await app.selectOption('Weekly');
      await app.pressButton('Previous period');
      await inspectState('weekly');
      await app.pressButton(/^Groceries/);
      await inspectState('ledger');
      await app.pressButton(/^Date filter/);
      await inspectState('date');
      await app.pressButton('Done');
      await app.pressButton(/^Category filter/);
      await inspectState('category');
      await app.selectOption('Uncategorised');
      await inspectState('no-matches');
    },
  },
  {
    name: 'form',
    scenario: 'demo',
    async visitStates(app, inspectState) {
      await app.openTab('Business');
      await app.pressButton('Add transaction');
      await app.pressButton('Save');
      await inspectState('invalid');
      await app.fillFields({ 'Note (optional)': 'Rice and dal', Amount: '1250' });
      await inspectState('filled');
      await app.pressButton('Close');
      await inspectState('discard');
    },
  },
  {
    name: 'form-extremes',
    scenario: 'extremes',
    async visitStates(app, inspectState) {
      await app.openTab('Business');
      await app.openTab('Ledger');
      await app.pressButton(/^Wholesale/);
      await inspectState('edit');
      await app.pressButton('Delete transaction');
      await inspectState('delete');
    },
  },
  {
    name: 'categories',
    scenario: 'demo',
    async visitStates(app, inspectState) {
      await app.openTab('Business');
      await app.pressButton('Categories');
      await app.pressButton('Rename Dairy');
      await app.fillFields({ 'Category name': 'snacks' });
      await inspectState('duplicate');
      await app.pressButton('Cancel');
      await app.pressButton('Delete Dairy');
      await inspectState('reassign');
    },
  },
  {
    name: 'export',
    scenario: 'saving',
    async visitStates(app, inspectState) {
      await app.openTab('Business');
      await app.pressButton('Export');
      await inspectState('preset');
      await app.selectOption('Custom range');
      await app.pressButton('Export CSV');
      await inspectState('progress');
    },
  },
];
