import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { preferencesAtom } from '../../data/atoms';
import { changePreferences, usePhone } from '../../data/phone';
import { Card } from '../../ui/Card';
import { Fact } from '../../ui/Fact';
import { ChoiceInput } from '../../ui/forms/ChoiceField';
import { optionsOf } from '../../ui/options';
import { Screen } from '../../ui/Screen';
import { digitNames, strings, themeNames } from './strings';

const themes = optionsOf(['system', 'light', 'dark'], themeNames);
const digitKinds = optionsOf(['device', 'arabic', 'latin'], digitNames);

export function AppearanceScreen(): ReactNode {
  const phone = usePhone();
  const preferences = useAtomValue(preferencesAtom);
  return (
    <Screen>
      <Card title={strings.theme}>
        <ChoiceInput
          options={themes}
          value={preferences.theme}
          onChange={(theme) => changePreferences(phone, { theme })}
        />
      </Card>
      <Card title={strings.digits}>
        <ChoiceInput
          options={digitKinds}
          value={preferences.digits}
          onChange={(digits) => changePreferences(phone, { digits })}
        />
      </Card>
      <Card>
        <Fact label={strings.language} value={strings.arabic} />
      </Card>
    </Screen>
  );
}
