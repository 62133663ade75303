import { useServices } from '@/context/ServicesContext';
import { useStores } from '@/context/StoresContext';
import { createResultToken } from '@/domain/calculator/calculation';
import {
  applyKey,
  insertTokens,
  type CalculatorInput,
  type EditKey,
} from '@/domain/calculator/input-reducer';
import { tokenizePastedText } from '@/domain/calculator/tokenize-expression';
import type { FieldResult } from '@/domain/field-result';
import { useToast } from '@/hooks/useToast';

/** Edits the expression. It subscribes to nothing, so an edit does not re-render the caller. */
export function useCalculatorInput() {
  const { calculatorStore } = useStores();
  const { clipboard } = useServices();
  const showToast = useToast();

  function editInput(edit: (input: CalculatorInput) => FieldResult<CalculatorInput>) {
    const result = edit(calculatorStore.getState().input);
    if (result.ok) calculatorStore.setState({ input: result.value });
    else showToast(result.message);
  }

  async function pasteClipboard() {
    const tokens = tokenizePastedText(await clipboard.readText().catch(() => ''));
    if (tokens) editInput((input) => insertTokens(input, tokens));
    else showToast('The clipboard has no number or calculation');
  }

  return {
    pressKey: (key: EditKey) => editInput((input) => applyKey(input, key)),
    insertResult: (value: string) =>
      editInput((input) => insertTokens(input, [createResultToken(value)])),
    pasteClipboard,
  };
}
