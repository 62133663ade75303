import { useNavigation } from '@react-navigation/native';

import { IconButton } from '@/components/ui/IconButton';

export function SettingsButton() {
  const navigation = useNavigation();
  return (
    <IconButton icon="settings" label="Settings" onPress={() => navigation.navigate('Settings')} />
  );
}
