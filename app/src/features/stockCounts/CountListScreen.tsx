import { useAtomValue } from 'jotai';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { branchFilterAtom } from '../../data/atoms';
import { useBranchName } from '../../data/profile';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { Banner } from '../../ui/Banner';
import { useFormat } from '../../ui/format';
import { Column } from '../../ui/layout';
import { BranchFilter } from '../../ui/lists/BranchFilter';
import { List } from '../../ui/lists/List';
import { ListControls } from '../../ui/lists/ListControls';
import { ListRow } from '../../ui/lists/ListRow';
import { space } from '../../ui/tokens';
import { useHeaderButton } from '../../ui/useHeaderButton';
import { productForms } from '../stock/strings';
import { useCounts, useHalfCountedBranches } from './queries';
import { statusChips, strings } from './strings';

export function CountListScreen({ navigation }: ScreenProps<'StockCounts'>): ReactNode {
  const format = useFormat();
  const branchName = useBranchName();
  const add = {
    label: strings.newCount,
    glyph: Plus,
    onPress: () => navigation.navigate('StockCountEditor', {}),
  };
  useHeaderButton(add);

  return (
    <List
      from={useCounts({ branchId: useAtomValue(branchFilterAtom) })}
      controls={
        <ListControls>
          <BranchFilter />
        </ListControls>
      }
      header={<HalfDoneCounts />}
      empty={{ glyph: ClipboardList, title: strings.empty, hint: strings.emptyHint, nextStep: add }}
      renderItem={({ id, branchId, status, lineCount, at, createdByName }) => (
        <ListRow
          title={format.moment(at, 'date')}
          details={[branchName(branchId), format.count(lineCount, productForms), createdByName]}
          chip={statusChips[status]}
          onPress={() => navigation.navigate('StockCount', { id })}
        />
      )}
    />
  );
}

function HalfDoneCounts(): ReactNode {
  const { navigate } = useAppNavigation();
  return useHalfCountedBranches().map(({ id, name }) => (
    <Column key={id} style={styles.halfDone}>
      <Banner
        tone="info"
        glyph={ClipboardList}
        text={strings.resume(name)}
        onPress={() => navigate('StockCountEditor', { branchId: id })}
      />
    </Column>
  ));
}

const styles = StyleSheet.create({
  halfDone: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
