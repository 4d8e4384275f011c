import { atom, useAtomValue } from 'jotai';
import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';
import { preferencesAtom } from '../data/atoms';
import { lightColors, type Colors } from './tokens';

export const themeAtom = atom((get) => get(preferencesAtom).theme);

export function useIsDark(): boolean {
  const theme = useAtomValue(themeAtom);
  const systemScheme = useColorScheme();
  return (theme === 'system' ? systemScheme : theme) === 'dark';
}

export const ColorsContext = createContext(lightColors);

export function useColors(): Colors {
  return useContext(ColorsContext);
}
