import type { Security } from '../../app/src/device/Security';

type Credential = 'matches' | 'fails' | 'notSet';

/** What happens when the phone asks whoever is holding it. */
export interface FakeSecurity extends Security {
  biometrics: Credential;
  passcode: Credential;
  isHiddenInAppSwitcher: boolean;
  steadyMs: number;
}

export function createFakeSecurity(): FakeSecurity {
  const fake: FakeSecurity = {
    biometrics: 'matches',
    passcode: 'matches',
    isHiddenInAppSwitcher: false,
    steadyMs: 0,
    hasBiometrics: async () => fake.biometrics !== 'notSet',
    authenticate: async () => fake.biometrics === 'matches' || fake.passcode === 'matches',
    hideInAppSwitcher: async (isHidden) => void (fake.isHiddenInAppSwitcher = isHidden),
    blockBackButton: () => () => undefined,
    steadyTime: () => fake.steadyMs,
  };
  return fake;
}
