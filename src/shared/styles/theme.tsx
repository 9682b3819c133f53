import { vars } from 'nativewind';
import { createContext, use, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';

import { darkColors, getColorVariable, lightColors, type Colors } from './colors';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

function createTheme(colors: Colors, isDark: boolean) {
  const variables = Object.entries(colors).map(([name, value]) => [getColorVariable(name), value]);
  return { colors, isDark, variables: vars(Object.fromEntries(variables)) };
}

const themes = { light: createTheme(lightColors, false), dark: createTheme(darkColors, true) };
const ThemeContext = createContext(themes.light);

export function useTheme() {
  return use(ThemeContext);
}

/** Defines the variables behind the colour classes. A modal is a new view root and needs its own. */
export function ThemeRoot({ children }: { children: ReactNode }) {
  return (
    <View className="flex-1" style={useTheme().variables}>
      {children}
    </View>
  );
}

interface ThemeProviderProps {
  preference: ThemePreference;
  children: ReactNode;
}

export function ThemeProvider({ preference, children }: ThemeProviderProps) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <ThemeContext value={themes[preference === 'system' ? systemScheme : preference]}>
      <ThemeRoot>{children}</ThemeRoot>
    </ThemeContext>
  );
}
