import { useAtomValue } from 'jotai';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { branchFilterAtom } from '../../data/atoms';
import { useBranchName } from '../../data/profile';
import type { ScreenProps } from '../../navigation/routes';
import { useFormat } from '../../ui/format';
import { BranchFilter } from '../../ui/lists/BranchFilter';
import { List } from '../../ui/lists/List';
import { ListControls } from '../../ui/lists/ListControls';
import { ListRow } from '../../ui/lists/ListRow';
import { useHeaderButton } from '../../ui/useHeaderButton';
import { useTransfers } from './queries';
import { productForms, strings } from './strings';

export function TransferListScreen({ navigation }: ScreenProps<'StockTransfers'>): ReactNode {
  const format = useFormat();
  const branchName = useBranchName();
  const branchId = useAtomValue(branchFilterAtom);
  const add = {
    label: strings.newTransfer,
    glyph: Plus,
    onPress: () => navigation.navigate('StockTransferEditor', {}),
  };
  useHeaderButton(add);

  return (
    <List
      from={useTransfers({ branchId })}
      controls={
        <ListControls>
          <BranchFilter />
        </ListControls>
      }
      empty={{
        glyph: ArrowLeftRight,
        title: strings.noTransfers,
        hint: strings.noTransfersHint,
        nextStep: add,
      }}
      renderItem={({ id, fromBranchId, toBranchId, lineCount, date, note }) => (
        <ListRow
          title={strings.fromTo(branchName(fromBranchId), branchName(toBranchId))}
          details={[format.count(lineCount, productForms), format.day(date), note]}
          onPress={() => navigation.navigate('StockTransfer', { id })}
        />
      )}
    />
  );
}
