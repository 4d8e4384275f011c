import { drawerClosingInputSchema } from '@mizan/domain/api/drawerClosings';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useDevice } from '../../data/phone';
import { useDefaultBranchId } from '../../data/profile';
import { showSaved } from '../../navigation/openRecord';
import type { ScreenProps } from '../../navigation/routes';
import { Amount } from '../../ui/Amount';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { useFormat } from '../../ui/format';
import { BranchField } from '../../ui/forms/BranchField';
import { FormScreen } from '../../ui/forms/FormScreen';
import { NumberField } from '../../ui/forms/NumberField';
import { TextField } from '../../ui/forms/TextField';
import { useEditor } from '../../ui/forms/useEditor';
import { Column, Row } from '../../ui/layout';
import { Loaded } from '../../ui/Loaded';
import { common } from '../../ui/strings';
import { Text } from '../../ui/Text';
import { differenceChip } from '../counting/differenceChip';
import { OtherPhones, StillWaiting } from '../counting/Readiness';
import { DrawerCard } from './DrawerCard';
import { useDrawer } from './queries';
import { strings } from './strings';
import { useCloseDrawer } from './useCloseDrawer';

export function ClosingEditorScreen({ navigation }: ScreenProps<'DrawerClosingEditor'>): ReactNode {
  const device = useDevice();
  const closeDrawer = useCloseDrawer();
  const editor = useEditor(drawerClosingInputSchema, {
    branchId: useDefaultBranchId(),
    counted: undefined,
    note: '',
  });
  const { control } = editor;
  const [branchId, counted] = useWatch({ control, name: ['branchId', 'counted'] });
  const drawer = useDrawer(branchId);

  const close = editor.submit(async (input) => {
    const closing = await closeDrawer(input);
    if (!closing) return;
    device.signalSuccess();
    showSaved(navigation, 'drawerClosing', closing.id);
  });

  return (
    <FormScreen
      editor={editor}
      onSave={close}
      saveLabel={strings.close}
      summary={
        drawer.data && <RunningDifference expected={drawer.data.expected} counted={counted} />
      }
    >
      <StillWaiting branchId={branchId} />
      <Card>
        <BranchField control={control} name="branchId" />
        <NumberField
          control={control}
          name="counted"
          kind="money"
          label={strings.counted}
          endsTyping
          hint={strings.countedHint}
        />
      </Card>
      <OtherPhones branchId={branchId} />
      <Loaded from={drawer}>{(loaded) => <DrawerCard drawer={loaded} />}</Loaded>
      <Card>
        <TextField control={control} name="note" kind="note" label={common.note} />
      </Card>
    </FormScreen>
  );
}

function RunningDifference({
  expected,
  counted,
}: {
  expected: number;
  counted: number;
}): ReactNode {
  const format = useFormat();
  return (
    <Row wraps style={styles.difference}>
      <Column>
        <Text variant="caption" color="muted">
          {strings.expected}
        </Text>
        <Amount value={expected} />
      </Column>
      {Number.isInteger(counted) && <Chip {...differenceChip(counted - expected, format.money)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  difference: { justifyContent: 'space-between', rowGap: 0 },
});
