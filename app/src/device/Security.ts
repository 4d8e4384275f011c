export interface Security {
  hasBiometrics(): Promise<boolean>;
  /** Asks for a fingerprint or face, then for the passcode. False on a phone that has neither. */
  authenticate(): Promise<boolean>;
  hideInAppSwitcher(isHidden: boolean): Promise<void>;
  /** Android's back button does nothing until the function that this answers with is called. */
  blockBackButton(): () => void;
  /** Milliseconds on a clock that the user cannot set. It may stand still while the phone sleeps. */
  steadyTime(): number;
}
