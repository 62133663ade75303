import { readFileSync } from 'node:fs';

import type { Flow } from '@/e2e/flows/flow';

const HEADER = 'date,type,category,amount,note';
const DIALOG_ROWS = {
  currency: /^Currency/,
  decimals: /^Decimal places/,
  gst: /^Default GST/,
  angle: /^Angle/,
  delete: /^Delete all/,
};

function createRecoveryFlow(scenario: string): Flow {
  return {
    name: `recovery-${scenario}`,
    scenario,
    async visitStates(app, inspectState) {
      await inspectState('start');
      await app.chooseFile('Restore a backup', readFileSync('test/fixtures/backup-v1.db'));
      await app.waitForText('Backup made on');
      await inspectState('preview');
    },
  };
}

export const SETTINGS_FLOWS: Flow[] = [
  ...['open-failure', 'newer-version'].map(createRecoveryFlow),
  {
    name: 'settings',
    scenario: 'empty',
    async visitStates(app, inspectState) {
      await app.pressButton('Settings');
      await inspectState('list');
      for (const [stateName, rowName] of Object.entries(DIALOG_ROWS)) {
        await app.pressButton(rowName);
        await inspectState(stateName);
        await app.pressButton('Cancel');
      }
      await app.pressButton(/^About/);
      await inspectState('about');
    },
  },
  {
    name: 'backup',
    scenario: 'demo',
    async visitStates(app, inspectState) {
      await app.pressButton('Settings');
      await app.pressButton(/^Back up/);
      await inspectState('start');
      await app.downloadFile('Share backup');
      await inspectState('shared');
      await app.pressButton('Not yet');
      const backup = await app.downloadFile('Save to a folder');
      await inspectState('saved');
      await app.pressButton('Back');
      await app.pressButton('Restore a backup');
      await app.chooseFile('Choose backup file', backup.content.subarray(0, 50_000));
      await inspectState('damaged');
      await app.chooseFile('Choose backup file', backup.content);
      await app.waitForText('Backup made on');
      await inspectState('preview');
      await app.pressButton('Replace and restore');
      await app.waitForText('Your records are restored');
      await inspectState('restored');
      await app.pressButton('Done');
      await app.pressButton('Restore a backup');
      await inspectState('undo');
    },
  },
  {
    name: 'import',
    scenario: 'loss',
    async visitStates(app, inspectState) {
      await app.pressButton('Settings');
      await app.pressButton('Import from CSV');
      await inspectState('start');
      await app.chooseFile('Choose CSV file', Buffer.from(HEADER, 'utf16le'));
      await inspectState('encoding');
      await app.chooseFile(
        'Choose CSV file',
        `${HEADER}\n31/02/2026,sale,,100,\n2026-03-01,loan,,12.345,`,
      );
      await inspectState('errors');
      await app.chooseFile(
        'Choose CSV file',
        `${HEADER},bill\n03/04/2026,sale,Dairy,1250.50,\n05/04/2026,purchase,Stock,900,\n2027-01-08,expense,Rent,12000,Shop rent`,
      );
      await inspectState('date-order');
      await app.pressButton(/Day first/);
      await inspectState('similar-rows');
      await app.pressButton('Yes, skip them');
      await inspectState('preview');
      await app.pressButton('Import');
      await inspectState('done');
    },
  },
];
