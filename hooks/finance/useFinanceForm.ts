import { useRoute, type RouteProp } from '@react-navigation/native';
import { useState } from 'react';

import { useRepositories } from '@/context/DatabaseContext';
import { buildFinanceEntry } from '@/domain/finance/finance-history';
import type { FinanceForm } from '@/domain/finance/forms/finance-form';
import { getToolFormat, type FinanceReport } from '@/domain/finance/report';
import type { FinanceTool } from '@/domain/history/history-entry';
import type { NumberFormat } from '@/domain/numbers/format-number';
import { parseJson } from '@/domain/type-guards';
import { useNumberFormat } from '@/hooks/useNumberFormat';
import { useTask } from '@/hooks/useTask';
import type { FinanceStackParams } from '@/types/navigation';

/** The part of a form that the shared screen frame and result card use. */
export type FinanceFormControls = {
  tool: FinanceTool;
  format: NumberFormat;
  isEdited: boolean;
  canCalculate: boolean;
  /** null until Calculate is pressed, and again once an input changes. */
  outcome: { report: FinanceReport } | null;
  saveStatus: 'saved' | 'saving' | 'unsaved';
  /** Counts the results shown, so that each one is scrolled into view. */
  calculationCount: number;
  /** Counts the resets, so that the fields forget that they were edited. */
  resetCount: number;
  calculateResult: () => void;
  saveResult: () => void;
  resetForm: () => void;
};

/** A result with an idle mutation was reopened from history, so it is already saved. */
const SAVE_STATUSES = {
  idle: 'saved',
  success: 'saved',
  pending: 'saving',
  error: 'unsaved',
} as const;

/** `defaults` supplies the value of a field until the user edits it. */
export function useFinanceForm<Values extends object, Input, Result, Errors>(
  form: FinanceForm<Values, Input, Result, Errors>,
  defaults: Partial<Values> = {},
) {
  const { params } = useRoute<RouteProp<FinanceStackParams, FinanceTool>>();
  const { historyRepo } = useRepositories();
  const format = getToolFormat(form.tool, useNumberFormat());

  const [edits, setEdits] = useState<Partial<Values>>(
    () => parseJson(params?.storedInputs ?? '', form.isValues) ?? {},
  );
  const values: Values = { ...form.emptyValues, ...defaults, ...edits };
  const { input, errors } = form.parseValues(values, format);
  const inputJson = JSON.stringify(input);

  // Only a form reopened from history is valid on its first render, and it starts with its result.
  const [calculatedInputJson, setCalculatedInputJson] = useState(inputJson);
  const [calculationCount, setCalculationCount] = useState(input === null ? 0 : 1);
  const [resetCount, setResetCount] = useState(0);
  const saving = useTask({
    mutationFn: historyRepo.addEntryUnlessRepeated,
    scopes: ['history'],
    allowsOverlap: true,
  });

  function createOutcome(validInput: Input) {
    const result = form.calculateResult(validInput);
    return { input: validInput, result, report: form.buildReport(validInput, result, format) };
  }

  function saveResult() {
    if (input !== null) {
      saving.mutate(buildFinanceEntry(form.tool, values, createOutcome(input).report));
    }
  }

  function calculateResult() {
    setCalculatedInputJson(inputJson);
    setCalculationCount(calculationCount + 1);
    saveResult();
  }

  function resetForm() {
    setEdits({});
    setCalculatedInputJson('');
    setResetCount(resetCount + 1);
  }

  function changeValues(changes: Partial<Values>) {
    setEdits((current) => ({ ...current, ...changes }));
  }

  /** Returns the `value` and `onChange` props of the control that edits `name`. */
  function bindField<Name extends keyof Values>(name: Name) {
    return {
      value: values[name],
      onChange: (value: Values[Name]) => setEdits((current) => ({ ...current, [name]: value })),
    };
  }

  return {
    tool: form.tool,
    format,
    values,
    errors,
    isEdited: Object.keys(edits).length > 0,
    canCalculate: input !== null,
    outcome: input !== null && inputJson === calculatedInputJson ? createOutcome(input) : null,
    saveStatus: SAVE_STATUSES[saving.status],
    calculationCount,
    resetCount,
    bindField,
    changeValues,
    calculateResult,
    saveResult,
    resetForm,
  };
}
