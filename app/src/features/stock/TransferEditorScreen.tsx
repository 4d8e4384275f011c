import type { StockTransferInput } from '@mizan/domain/api/stockTransfers';
import { canOverrideStock } from '@mizan/domain/permissions';
import type { ReactNode } from 'react';
import { useDevice } from '../../data/phone';
import { useDefaultBranchId, useOwnBranches, useProfile } from '../../data/profile';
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
import { isStockRefusal } from '../invoices/useStockRule';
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
  const { user } = useProfile();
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

  async function transferAndShow(input: StockTransferInput): Promise<void> {
    const { id } = await transferStock(input);
    device.signalSuccess();
    showSaved(navigation, 'stockTransfer', id);
  }

  const save = editor.submit(async (form) => {
    const input = toTransferInput(form);
    try {
      await transferAndShow(input);
    } catch (error) {
      const mayOverride = isStockRefusal(error) && canOverrideStock(user);
      if (!mayOverride || !(await device.confirm(overrideQuestion))) throw error;
      await transferAndShow({ ...input, overrideStock: true });
    }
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
