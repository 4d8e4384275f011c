import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import Scale from 'lucide-react-native/icons/scale';
import { useEffect, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePhone } from '../../data/phone';
import { signOut } from '../../data/session';
import { ActionButton } from '../../ui/ActionButton';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/layout';
import { useColors } from '../../ui/theme';
import { space } from '../../ui/tokens';
import { Welcome } from '../auth/Welcome';
import { signOutQuestion, strings } from './strings';

/** With no `onUnlock` it is only a cover, as the app switcher shows. */
export function LockScreen({ onUnlock }: { onUnlock?: () => void }): ReactNode {
  const colors = useColors();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={{ backgroundColor: colors.background }}
      contentContainerStyle={[styles.screen, { paddingTop: top, paddingBottom: bottom + space.lg }]}
    >
      <Column style={styles.middle}>
        <Welcome glyph={Scale} title={strings.appName} text={onUnlock ? strings.locked : ''} />
      </Column>
      {onUnlock && <WaysIn onUnlock={onUnlock} />}
    </ScrollView>
  );
}

function WaysIn({ onUnlock }: { onUnlock(): void }): ReactNode {
  const phone = usePhone();

  // The keyboard and Android's back button would still act on the hidden screen.
  useEffect(() => {
    Keyboard.dismiss();
    return phone.device.security.blockBackButton();
  }, [phone]);

  return (
    <Column gap="sm">
      <Button label={strings.unlock} glyph={Fingerprint} onPress={onUnlock} />
      <ActionButton
        look="plain"
        label={strings.signInAgain}
        question={signOutQuestion}
        action={() => signOut(phone)}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  screen: { flexGrow: 1, paddingHorizontal: space.xl },
  middle: { flexGrow: 1, justifyContent: 'center' },
});
