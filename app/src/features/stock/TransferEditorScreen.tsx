import type { ReactNode } from 'react';
import { useDevice } from '../../data/phone';
import { useDefaultBranchId, useOwnBranches } from '../../data/profile';
import { showSaved } from '../../navigation/openRecord';
import type { ScreenProps } from '../../navigation/routes';
import { Card } from '../../ui/Card';
import { FormScreen } from '../../ui/forms/FormScreen';
import { SelectField } from '../../ui/forms/SelectField';
import { TextField } from '../../ui/forms/TextField';
import { useEditor } from '../../ui/forms/useEditor';
import { namedOptions } from '../../ui/options';
import { common } from '../../ui/strings';
import { useOpenBranches } from '../branches/queries';
import { useStockOverride } from '../documents/useStockOverride';
import { useTransferStock } from './queries';
import { strings } from './strings';
import { toTransferInput, toTransferLine, transferFormSchema } from './transferForm';
import { TransferLines } from './TransferLines';

const overrideQuestion = {
  title: strings.shortStock,
  message: strings.overrideWarning,
  confirmLabel: strings.override,
};

export function TransferEditorScreen({
  navigation,
  route,
}: ScreenProps<'StockTransferEditor'>): ReactNode {
  const { product } = route.params;
  const device = useDevice();
  const transferStock = useTransferStock();
  const withStockOverride = useStockOverride(overrideQuestion);
  const ownBranches = useOwnBranches();
  const openBranches = useOpenBranches();
  const fromBranchId = useDefaultBranchId();
  const others = openBranches.filter((branch) => branch.id !== fromBranchId);
  const editor = useEditor(transferFormSchema, {
    fromBranchId,
    toBranchId: others.length === 1 ? others[0]?.id : undefined,
    lines: product ? [toTransferLine(product)] : [],
    note: '',
  });
  const { control } = editor;

  const save = editor.submit(async (form) => {
    const { id } = await withStockOverride((overrideStock) =>
      transferStock({ ...toTransferInput(form), overrideStock }),
    );
    device.signalSuccess();
    showSaved(navigation, 'stockTransfer', id);
  });

  return (
    <FormScreen editor={editor} onSave={save} saveLabel={strings.send}>
      <Card>
        <SelectField
          control={control}
          name="fromBranchId"
          label={strings.fromBranch}
          options={namedOptions(ownBranches)}
        />
        <SelectField
          control={control}
          name="toBranchId"
          label={strings.toBranch}
          options={namedOptions(openBranches)}
        />
      </Card>
      <TransferLines />
      <Card>
        <TextField control={control} name="note" kind="note" label={common.note} />
      </Card>
    </FormScreen>
  );
}
