import { useAtomValue } from 'jotai';
import PackageCheck from 'lucide-react-native/icons/package-check';
import { useState, type ReactNode } from 'react';
import { branchFilterAtom } from '../../data/atoms';
import { useBranchName, useOwnBranches } from '../../data/profile';
import type { ScreenProps } from '../../navigation/routes';
import { useFormat } from '../../ui/format';
import { BranchFilter } from '../../ui/lists/BranchFilter';
import { List } from '../../ui/lists/List';
import { ListControls } from '../../ui/lists/ListControls';
import { ListRow } from '../../ui/lists/ListRow';
import { useDebouncedSearch } from '../../ui/lists/useDebouncedSearch';
import { shortageChip } from '../products/stockChip';
import { strings as productStrings } from '../products/strings';
import { useLowStock } from './queries';
import { strings } from './strings';

export function LowStockScreen({ navigation }: ScreenProps<'LowStock'>): ReactNode {
  const format = useFormat();
  const branchName = useBranchName();
  const hasBranches = useOwnBranches().length > 1;
  const branchId = useAtomValue(branchFilterAtom);
  const [search, setSearch] = useState('');

  return (
    <List
      from={useLowStock({ branchId, search: useDebouncedSearch(search) })}
      controls={
        <ListControls search={{ label: productStrings.search, value: search, onChange: setSearch }}>
          <BranchFilter />
        </ListControls>
      }
      isFiltered={search !== ''}
      empty={{ glyph: PackageCheck, title: strings.nothingLow, hint: strings.nothingLowHint }}
      renderItem={(low) => (
        <ListRow
          title={low.name}
          details={[
            hasBranches && branchName(low.branchId),
            strings.reorderAt(format.quantity(low.reorderLevel)),
          ]}
          quantity={low.qty === 0 ? undefined : { value: low.qty, unit: low.unit }}
          chip={shortageChip(low.qty, true)}
          onPress={() => navigation.navigate('Product', { id: low.productId })}
        />
      )}
    />
  );
}
