import { useStore } from 'zustand';

import { ClearHistoryDialog } from '@/components/history/ClearHistoryDialog';
import { HistoryList } from '@/components/history/HistoryList';
import { SettingsButton } from '@/components/settings/SettingsButton';
import { DateRangeFilter } from '@/components/ui/DateRangeFilter';
import { IconButton } from '@/components/ui/IconButton';
import { ListControls } from '@/components/ui/ListControls';
import { createOptions } from '@/components/ui/option';
import { OptionFilter } from '@/components/ui/OptionFilter';
import { Screen } from '@/components/ui/Screen';
import { TopTabs } from '@/components/ui/TopTabs';
import { useCurrentDate } from '@/context/CurrentDateContext';
import { NO_HISTORY_FILTERS } from '@/context/history-store';
import { useStores } from '@/context/StoresContext';
import { resolveDateRange } from '@/domain/dates/date-range';
import { FINANCE_TOOL_NAMES } from '@/domain/finance/report';
import {
  FINANCE_TOOLS,
  HISTORY_CATEGORIES,
  HISTORY_CATEGORY_LABELS,
  type HistoryCategory,
} from '@/domain/history/history-entry';
import { useDisclosure } from '@/hooks/useDisclosure';

// The description is the spoken name. It tells these tabs from the main tabs of the same name.
const TAB_OPTIONS = [
  { value: undefined, label: 'All' },
  ...createOptions(HISTORY_CATEGORIES, HISTORY_CATEGORY_LABELS),
].map((option) => ({ ...option, description: `${option.label} history` }));

const TOOL_OPTIONS = createOptions(FINANCE_TOOLS, FINANCE_TOOL_NAMES);

function includesFinance(category: HistoryCategory | undefined): boolean {
  return category === undefined || category === 'finance';
}

export function HistoryScreen() {
  const { historyStore } = useStores();
  const { category, searchQuery, dateSelection, tool } = useStore(historyStore);
  const dateRange = resolveDateRange(dateSelection, useCurrentDate());
  const clearDialog = useDisclosure();

  function selectTab(nextCategory: HistoryCategory | undefined) {
    historyStore.setState({
      category: nextCategory,
      tool: includesFinance(nextCategory) ? tool : undefined,
    });
  }

  const actions = (
    <>
      <IconButton icon="delete-sweep" label="Clear history" onPress={clearDialog.onOpen} />
      <SettingsButton />
    </>
  );

  return (
    <Screen variant="fixed" title="History" actions={actions}>
      <TopTabs options={TAB_OPTIONS} value={category} onChange={selectTab} />
      <ListControls
        label="Search history"
        query={searchQuery}
        onSearch={(nextQuery) => historyStore.setState({ searchQuery: nextQuery })}
      >
        <DateRangeFilter
          selection={dateSelection}
          onChange={(selection) => historyStore.setState({ dateSelection: selection })}
        />
        {includesFinance(category) && (
          <OptionFilter
            name="Finance tool"
            options={TOOL_OPTIONS}
            value={tool}
            onChange={(nextTool) => historyStore.setState({ tool: nextTool })}
          />
        )}
      </ListControls>
      <HistoryList
        filter={{ category, tool, dateRange, searchQuery }}
        onClearFilters={() => historyStore.setState(NO_HISTORY_FILTERS)}
      />
      {clearDialog.isOpen && (
        <ClearHistoryDialog category={category} onDismiss={clearDialog.onClose} />
      )}
    </Screen>
  );
}
