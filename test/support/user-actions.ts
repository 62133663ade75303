import { fireEvent, screen } from '@testing-library/react-native';

import { listKeyLabels } from '@/test/support/key-labels';
import { advanceTime } from '@/test/support/render-app';

const SEARCH_DEBOUNCE_MS = 250;

export async function pressControl(user, role, name) {
  await user.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export function pressButton(user, name) {
  return pressControl(user, 'button', name);
}

export function selectOption(user, name) {
  return pressControl(user, 'radio', name);
}

/** Matches the label alone, because History's tabs show the same text as two main tabs. */
export async function openTab(user, ...names) {
  for (const name of names) {
    await user.press(screen.getByLabelText(name));
    await advanceTime();
  }
}

export async function pressKeys(user, keysText) {
  for (const label of listKeyLabels(keysText)) await user.press(screen.getByLabelText(label));
  await advanceTime();
}

export async function fillFields(user, textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await user.clear(screen.getByLabelText(label));
    await user.type(screen.getByLabelText(label), text);
  }
}

export async function searchFor(user, query) {
  await user.type(screen.getByRole('searchbox'), query);
  await advanceTime(SEARCH_DEBOUNCE_MS);
}

export async function pickDate(user, fieldName, date) {
  await pressButton(user, fieldName);
  fireEvent(screen.getByTestId('date-picker'), 'select', date);
  await advanceTime();
}

/** Starts on the Business tab. */
export async function addTransaction(user, { type = 'Sale', amount, date }) {
  await pressButton(user, 'Add transaction');
  await selectOption(user, type);
  await fillFields(user, { Amount: amount });
  if (date) await pickDate(user, /^Date,/, date);
  await pressButton(user, 'Save');
}

export async function openFinanceTool(user, toolName) {
  await openTab(user, 'Finance');
  await pressButton(user, toolName);
}

export async function calculateWithTool(user, toolName, textsByLabel) {
  await openFinanceTool(user, toolName);
  await fillFields(user, textsByLabel);
  await pressButton(user, 'Calculate');
}
