import { isVatGroup, portalCodeSchema } from '@mizan/domain/api/eInvoicing';
import type { ReactNode } from 'react';
import { useDevice } from '../../data/phone';
import { useProfile } from '../../data/profile';
import type { ScreenProps } from '../../navigation/routes';
import { Card } from '../../ui/Card';
import { FormScreen } from '../../ui/forms/FormScreen';
import { TextField } from '../../ui/forms/TextField';
import { useEditor } from '../../ui/forms/useEditor';
import { Text } from '../../ui/Text';
import { useSendPortalCode } from './queries';
import { codeWords, strings } from './strings';

export function PortalCodeScreen({ navigation, route }: ScreenProps<'PortalCode'>): ReactNode {
  const { purpose } = route.params;
  const device = useDevice();
  const { company } = useProfile();
  const sendCode = useSendPortalCode(purpose);
  const editor = useEditor(portalCodeSchema, { code: '', memberTin: '' });
  const { control } = editor;

  const send = editor.submit(async (input) => {
    await sendCode(input);
    device.signalSuccess();
    navigation.goBack();
  });

  return (
    <FormScreen
      editor={editor}
      onSave={send}
      saveLabel={codeWords[purpose].action}
      asksBeforeLeaving={false}
    >
      <Card>
        <TextField
          control={control}
          name="code"
          kind="digits"
          label={strings.code}
          hint={strings.codeHint}
        />
        {isVatGroup(company.vatNumber) && (
          <TextField
            control={control}
            name="memberTin"
            kind="digits"
            label={strings.memberTin}
            hint={strings.memberTinHint}
          />
        )}
      </Card>
      <Card title={strings.howToGetCode}>
        <Text>{codeWords[purpose].steps}</Text>
      </Card>
    </FormScreen>
  );
}
