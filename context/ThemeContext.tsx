import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { createContext, useEffect, useLayoutEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { COLORS, type Colors, type ColorScheme } from '@/constants/colors';
import { useServices } from '@/context/ServicesContext';
import { useSetting } from '@/context/StoresContext';
import { useRequiredContext } from '@/context/useRequiredContext';

const ThemeContext = createContext<ColorScheme | null>(null);

type ThemeProviderProps = { children: ReactNode };

export function ThemeProvider({ children }: ThemeProviderProps) {
  const { setNativeTheme } = useServices();
  const preference = useSetting('theme');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = preference === 'system' ? systemScheme : preference;

  useLayoutEffect(() => {
    setNativeTheme(preference);
  }, [setNativeTheme, preference]);

  useEffect(() => {
    void setBackgroundColorAsync(COLORS[colorScheme].background);
  }, [colorScheme]);

  return (
    <ThemeContext value={colorScheme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <NavigationBar style="auto" />
      {children}
    </ThemeContext>
  );
}

export function useTheme(): { colors: Colors; colorScheme: ColorScheme } {
  const colorScheme = useRequiredContext(ThemeContext, 'ThemeContext');
  return { colors: COLORS[colorScheme], colorScheme };
}
