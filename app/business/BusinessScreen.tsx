import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';

import { LedgerSection } from '@/components/business/LedgerSection';
import { SummariesSection } from '@/components/business/SummariesSection';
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
      {section === 'summaries' && <SummariesSection />}
      {section !== 'summaries' && (
        <Fab label="Add transaction" onPress={() => navigation.navigate('AddTransaction')} />
      )}
    </Screen>
  );
}
