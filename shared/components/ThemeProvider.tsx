import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, type ReactNode, useLayoutEffect } from 'react';
import { useColorScheme } from 'react-native';

import { THEME_COLORS } from '@/shared/constants/colors';
import { ColorSchemeContext } from '@/shared/hooks/useColors';
import { useServices } from '@/shared/runtime/runtimeContext';
import { useSetting } from '@/shared/store/storeHooks';

/** Applies the theme setting to the app's own views and to the system UI around them. */
export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const { appearanceController } = useServices();
  const theme = useSetting('theme');
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = theme === 'system' ? systemColorScheme : theme;

  useLayoutEffect(() => {
    appearanceController.setTheme(theme);
  }, [appearanceController, theme]);

  useLayoutEffect(() => {
    appearanceController.setWindowBackground(THEME_COLORS[colorScheme].background);
  }, [appearanceController, colorScheme]);

  return (
    <ColorSchemeContext value={colorScheme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ColorSchemeContext>
  );
}
