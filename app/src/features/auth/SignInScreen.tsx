import { codeRequestSchema } from '@mizan/domain/api/auth';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { Card } from '../../ui/Card';
import { FormScreen } from '../../ui/forms/FormScreen';
import { TextField } from '../../ui/forms/TextField';
import { useEditor } from '../../ui/forms/useEditor';
import { common } from '../../ui/strings';
import { useSignIn } from './queries';
import { strings } from './strings';
import { Welcome } from './Welcome';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactNode {
  const { requestCode } = useSignIn();
  const editor = useEditor(codeRequestSchema, { email: '' });

  const send = editor.submit(async (request) => {
    await requestCode(request);
    navigation.navigate('EnterCode', request);
  });

  return (
    <FormScreen
      editor={editor}
      onSave={send}
      saveLabel={strings.sendCode}
      asksBeforeLeaving={false}
    >
      <Welcome glyph={Scale} title={strings.appName} text={strings.tagline} />
      <Card>
        <TextField
          control={editor.control}
          name="email"
          kind="email"
          label={common.email}
          hint={strings.emailHint}
          autoComplete="email"
          returnKeyType="send"
          onSubmitEditing={send}
        />
      </Card>
    </FormScreen>
  );
}
