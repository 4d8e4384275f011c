import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { preferencesAtom } from '../../data/atoms';
import { changePreferences, usePhone } from '../../data/phone';
import { useSystemSetting } from '../../data/useSystemSetting';
import { useWorkspace } from '../../data/workspace';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { UserError } from '../../ui/errorText';
import { SwitchInput } from '../../ui/forms/SwitchField';
import { Screen } from '../../ui/Screen';
import { useAction } from '../../ui/useAction';
import { strings } from './strings';

export function LockSettingScreen(): ReactNode {
  const phone = usePhone();
  const { security } = phone.device;
  const { sync } = useWorkspace();
  const { lockEnabled } = useAtomValue(preferencesAtom);
  const hasBiometrics = useSystemSetting(security.hasBiometrics);
  const { run, failure } = useAction();

  async function setLock(isOn: boolean): Promise<void> {
    // Tried once first, so that nobody turns on a lock that they cannot open.
    if (isOn && !(await security.authenticate())) throw new UserError(strings.notRecognised);
    await changePreferences(phone, { lockEnabled: isOn });
    // A sync schedules the reminders again, with their text or without it.
    void sync();
  }

  return (
    <Screen>
      <Card>
        <SwitchInput
          label={strings.lockWithBiometrics}
          hint={strings.lockHint}
          value={lockEnabled}
          isDisabled={!lockEnabled && hasBiometrics === false}
          onChange={(isOn) => run(() => setLock(isOn))}
        />
      </Card>
      {lockEnabled && <Banner tone="info" text={strings.noticesHidden} />}
      {hasBiometrics === false && (
        <Banner tone="info" text={lockEnabled ? strings.passcodeOnly : strings.noBiometrics} />
      )}
      {failure && <Banner tone="danger" text={failure} />}
    </Screen>
  );
}
