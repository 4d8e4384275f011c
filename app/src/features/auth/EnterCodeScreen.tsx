import { codeEntrySchema } from '@mizan/domain/api/auth';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState, type ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { ActionButton } from '../../ui/ActionButton';
import { Card } from '../../ui/Card';
import { leftToRight } from '../../ui/format';
import { FormScreen } from '../../ui/forms/FormScreen';
import { TextField } from '../../ui/forms/TextField';
import { useEditor } from '../../ui/forms/useEditor';
import { useSignIn } from './queries';
import { strings } from './strings';
import { Welcome } from './Welcome';

export function EnterCodeScreen({ route }: ScreenProps<'EnterCode'>): ReactNode {
  const { email } = route.params;
  const { requestCode, enterCode } = useSignIn();
  const [hint, setHint] = useState<string>();
  const editor = useEditor(codeEntrySchema, { email, code: '' });
  const signIn = editor.submit(enterCode);

  async function sendAgain(): Promise<void> {
    await requestCode({ email });
    setHint(strings.sentAgain);
  }

  return (
    <FormScreen
      editor={editor}
      onSave={signIn}
      saveLabel={strings.signIn}
      asksBeforeLeaving={false}
    >
      <Welcome
        glyph={MailCheck}
        title={strings.checkMail}
        text={strings.codeSentTo(leftToRight(email))}
      />
      <Card>
        <TextField
          control={editor.control}
          name="code"
          kind="digits"
          label={strings.code}
          hint={hint}
          autoFocus
          autoComplete="one-time-code"
          returnKeyType="done"
          onSubmitEditing={signIn}
        />
      </Card>
      <ActionButton look="plain" label={strings.sendAgain} action={sendAgain} />
    </FormScreen>
  );
}
