import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { tokenAtom } from '../data/atoms';
import { newcomerScreens, signInScreens } from '../features/auth/screens';
import { Stack } from './routes';
import { stackOptions } from './stackOptions';

export function WelcomeStack(): ReactNode {
  const isSignedIn = useAtomValue(tokenAtom) !== null;
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      {isSignedIn ? newcomerScreens : signInScreens}
    </Stack.Navigator>
  );
}
