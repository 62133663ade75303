import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';

import { LedgerSection } from '@/components/business/LedgerSection';
import { TodaySection } from '@/components/business/TodaySection';
import { SettingsButton } from '@/components/settings/SettingsButton';
import { Fab } from '@/components/ui/Fab';
import { IconButton } from '@/components/ui/IconButton';
import { createOptions } from '@/components/ui/option';
import { Screen } from '@/components/ui/Screen';
import { TopTabs } from '@/components/ui/TopTabs';
import type { BusinessSection } from '@/context/business-store';
import { useStores } from '@/context/StoresContext';

const SECTION_OPTIONS = createOptions<BusinessSection>(['today', 'ledger', 'summaries'], {
  today: 'Today',
  ledger: 'Ledger',
  summaries: 'Summaries',
});

type SummariesModule = typeof import('@/components/business/SummariesSection');

/** Loads the chart library on the first visit to Summaries, not with Today. */
function LazySummariesSection() {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const { SummariesSection }: SummariesModule = require('@/components/business/SummariesSection');
  return <SummariesSection />;
}

export function BusinessScreen() {
  const navigation = useNavigation();
  const { businessStore } = useStores();
  const section = useStore(businessStore, (state) => state.section);

  const actions = (
    <>
      <IconButton
        icon="category"
        label="Categories"
        onPress={() => navigation.navigate('Categories')}
      />
      <IconButton icon="ios-share" label="Export" onPress={() => navigation.navigate('Export')} />
      <SettingsButton />
    </>
  );

  return (
    <Screen variant="fixed" title="Business" actions={actions}>
      <TopTabs
        options={SECTION_OPTIONS}
        value={section}
        onChange={(nextSection) => businessStore.setState({ section: nextSection })}
      />
      {section === 'today' && <TodaySection />}
      {section === 'ledger' && <LedgerSection />}
      {section === 'summaries' && <LazySummariesSection />}
      {section !== 'summaries' && (
        <Fab label="Add transaction" onPress={() => navigation.navigate('AddTransaction')} />
      )}
    </Screen>
  );
}
