import { useNavigation } from '@react-navigation/native';

import { DeleteAllDataDialog } from '@/components/settings/DeleteAllDataDialog';
import { PreferenceRows } from '@/components/settings/PreferenceRows';
import { MenuRow } from '@/components/ui/MenuRow';
import { createOptions } from '@/components/ui/option';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useServices } from '@/context/ServicesContext';
import { useSetting } from '@/context/StoresContext';
import { THEME_PREFERENCES } from '@/domain/settings/settings';
import { useBackupAge } from '@/hooks/settings/useBackupStatus';
import { useUpdateSettings } from '@/hooks/settings/useUpdateSettings';
import { useDisclosure } from '@/hooks/useDisclosure';

const THEME_OPTIONS = createOptions(THEME_PREFERENCES, {
  system: 'System',
  light: 'Light',
  dark: 'Dark',
});

export function SettingsScreen() {
  const navigation = useNavigation();
  const { appVersion } = useServices();
  const currentTheme = useSetting('theme');
  const updateSettings = useUpdateSettings();
  const backupAge = useBackupAge();
  const deleteDialog = useDisclosure();

  return (
    <Screen title="Settings" navigationButton="back">
      <Section title="Theme">
        <SegmentedControl
          label="Theme"
          options={THEME_OPTIONS}
          value={currentTheme}
          onChange={(theme) => updateSettings({ theme })}
        />
      </Section>
      <Section title="Numbers and keys">
        <PreferenceRows />
      </Section>
      <Section title="Your data">
        <RowGroup>
          <MenuRow
            icon="save-alt"
            title="Back up"
            value={backupAge}
            onPress={() => navigation.navigate('Backup')}
          />
          <MenuRow
            icon="settings-backup-restore"
            title="Restore a backup"
            onPress={() => navigation.navigate('Restore')}
          />
          <MenuRow
            icon="upload-file"
            title="Import from CSV"
            onPress={() => navigation.navigate('Import')}
          />
          <MenuRow
            icon="delete-forever"
            tone="error"
            title="Delete all data"
            titleColor="error"
            onPress={deleteDialog.onOpen}
          />
        </RowGroup>
      </Section>
      <RowGroup>
        <MenuRow
          icon="info"
          title="About Ginti"
          value={appVersion}
          onPress={() => navigation.navigate('About')}
        />
      </RowGroup>
      {deleteDialog.isOpen && <DeleteAllDataDialog onDismiss={deleteDialog.onClose} />}
    </Screen>
  );
}
