import { screen } from '@testing-library/react-native';

function listLabels(pattern) {
  return screen.queryAllByLabelText(pattern).map((element) => element.props.accessibilityLabel);
}

/** Returns "title, summary, time" for each history row. */
export function listHistoryLabels() {
  return listLabels(/, \d+:\d\d [ap]m$/);
}

/**
 * Returns "category, amount, type and note" for each transaction row. FlashList recycles out of
 * order.
 */
export function listTransactionLabels() {
  return listLabels(/\d, (Sale|Expense|Purchase)/).sort();
}
