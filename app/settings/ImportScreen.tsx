import { useNavigation } from '@react-navigation/native';

import { ImportErrors } from '@/components/settings/ImportErrors';
import { ImportIntroduction } from '@/components/settings/ImportIntroduction';
import { ImportPreview } from '@/components/settings/ImportPreview';
import { DateOrderQuestion, SimilarRowsQuestion } from '@/components/settings/ImportQuestions';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { TaskProgress } from '@/components/ui/TaskProgress';
import { NO_LEDGER_FILTERS } from '@/context/business-store';
import { useStores } from '@/context/StoresContext';
import { formatCount } from '@/domain/numbers/format-number';
import { useImportCsv } from '@/hooks/settings/useImportCsv';
import { useNumberFormat } from '@/hooks/useNumberFormat';
import { useTaskLock } from '@/hooks/useTaskLock';

const APP_BAR = { title: 'Import from CSV', navigationButton: 'back' } as const;

export function ImportScreen() {
  const navigation = useNavigation();
  const { businessStore } = useStores();
  const format = useNumberFormat();
  const { check, insertion } = useImportCsv();
  const result = check.data;
  useTaskLock(insertion.isPending);

  function openLedger() {
    businessStore.setState({ section: 'ledger', ledger: NO_LEDGER_FILTERS });
    navigation.navigate('Tabs', { screen: 'Business' }, { pop: true });
  }

  function renderFooter() {
    if (check.isPending) {
      return <TaskProgress label="Checking… Keep Ginti open" fraction={check.progress} />;
    }
    if (insertion.isPending) {
      return <TaskProgress label="Importing… Keep Ginti open" fraction={insertion.progress} />;
    }
    if (result?.kind !== 'valid' || result.plan.newRows.length === 0) {
      return (
        <Button icon="folder-open" label="Choose CSV file" onPress={() => check.mutate(null)} />
      );
    }
    return (
      <ButtonRow>
        <Button variant="tonal" label="Cancel" flexGrow={1} onPress={check.reset} />
        <Button label="Import" flexGrow={12} onPress={() => insertion.mutate(result.plan)} />
      </ButtonRow>
    );
  }

  if (insertion.isSuccess) {
    const countText = formatCount(insertion.variables.newRows.length, 'transaction', format);
    return (
      <Screen {...APP_BAR} footer={<Button label="Open the ledger" onPress={openLedger} />}>
        <EmptyState icon="check-circle" tone="success" title={`${countText} imported`} />
      </Screen>
    );
  }

  return (
    <Screen {...APP_BAR} footer={renderFooter()}>
      {(!result || result.kind === 'cancelled') && <ImportIntroduction />}
      {result?.kind === 'invalid' && <ImportErrors errors={result.errors} />}
      {result?.kind === 'ambiguousDate' && (
        <DateOrderQuestion
          dateCell={result.dateCell}
          onAnswer={(dateOrder) => check.mutate({ ...result.request, dateOrder })}
        />
      )}
      {result?.kind === 'similarRows' && (
        <SimilarRowsQuestion
          rowCount={result.rowCount}
          onAnswer={(skipsSimilarRows) => check.mutate({ ...result.request, skipsSimilarRows })}
        />
      )}
      {result?.kind === 'valid' && (
        <ImportPreview plan={result.plan} ignoredColumns={result.ignoredColumns} />
      )}
    </Screen>
  );
}
