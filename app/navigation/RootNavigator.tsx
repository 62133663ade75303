import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { TabNavigator } from '@/app/navigation/TabNavigator';
import { useTheme } from '@/context/ThemeContext';
import type { RootStackParams } from '@/types/navigation';

const Stack = createNativeStackNavigator<RootStackParams>();

// Forms are pushed, not presented as native modals, which would cover the toasts on iOS.
const FORM_OPTIONS = { animation: 'fade_from_bottom' } as const;

export function RootNavigator() {
  const { colors, colorScheme } = useTheme();
  const theme: Theme = {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.background, card: colors.background },
  };

  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen
          name="AddTransaction"
          options={FORM_OPTIONS}
          getComponent={() => require('@/app/business/AddTransactionScreen').AddTransactionScreen}
        />
        <Stack.Screen
          name="EditTransaction"
          options={FORM_OPTIONS}
          getComponent={() => require('@/app/business/EditTransactionScreen').EditTransactionScreen}
        />
        <Stack.Screen
          name="Categories"
          getComponent={() => require('@/app/business/CategoriesScreen').CategoriesScreen}
        />
        <Stack.Screen
          name="Export"
          getComponent={() => require('@/app/business/ExportScreen').ExportScreen}
        />
        <Stack.Screen
          name="Settings"
          getComponent={() => require('@/app/settings/SettingsScreen').SettingsScreen}
        />
        <Stack.Screen
          name="Backup"
          getComponent={() => require('@/app/settings/BackupScreen').BackupScreen}
        />
        <Stack.Screen
          name="Restore"
          getComponent={() => require('@/app/settings/RestoreScreen').RestoreScreen}
        />
        <Stack.Screen
          name="Import"
          getComponent={() => require('@/app/settings/ImportScreen').ImportScreen}
        />
        <Stack.Screen
          name="About"
          getComponent={() => require('@/app/settings/AboutScreen').AboutScreen}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
