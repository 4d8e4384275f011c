import { useAtomValue } from 'jotai';
import Calculator from 'lucide-react-native/icons/calculator';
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
import { differenceChip } from '../counting/differenceChip';
import { useClosings } from './queries';
import { strings } from './strings';

export function ClosingListScreen({ navigation }: ScreenProps<'DrawerClosings'>): ReactNode {
  const format = useFormat();
  const branchName = useBranchName();
  const add = {
    label: strings.newClosing,
    glyph: Plus,
    onPress: () => navigation.navigate('DrawerClosingEditor'),
  };
  useHeaderButton(add);

  return (
    <List
      from={useClosings({ branchId: useAtomValue(branchFilterAtom) })}
      controls={
        <ListControls>
          <BranchFilter />
        </ListControls>
      }
      empty={{ glyph: Calculator, title: strings.empty, hint: strings.emptyHint, nextStep: add }}
      renderItem={({ id, branchId, date, createdByName, counted, difference }) => (
        <ListRow
          title={format.day(date)}
          details={[branchName(branchId), createdByName]}
          amount={counted}
          chip={differenceChip(difference, format.amount)}
          onPress={() => navigation.navigate('DrawerClosing', { id })}
        />
      )}
    />
  );
}
