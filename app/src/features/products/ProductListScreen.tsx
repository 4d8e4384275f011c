import { canEditProducts } from '@mizan/domain/permissions';
import { useAtomValue } from 'jotai';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { branchFilterAtom } from '../../data/atoms';
import { useProfile } from '../../data/profile';
import type { ProductGroup } from '../../data/replica/products';
import type { ScreenProps } from '../../navigation/routes';
import { BranchFilter } from '../../ui/lists/BranchFilter';
import { Filter } from '../../ui/lists/Filter';
import { optionsOf } from '../../ui/options';
import { useHeaderButton } from '../../ui/useHeaderButton';
import { ProductList } from './ProductList';
import { groupNames, strings } from './strings';

const groups = optionsOf(['goods', 'services', 'archived'], groupNames);

export function ProductListScreen({ navigation }: ScreenProps<'Products'>): ReactNode {
  const canEdit = canEditProducts(useProfile().user);
  const [group, setGroup] = useState<ProductGroup>();
  const add = {
    label: strings.newProduct,
    glyph: Plus,
    onPress: () => navigation.navigate('ProductEditor', {}),
  };
  useHeaderButton(canEdit && add);

  return (
    <ProductList
      branchId={useAtomValue(branchFilterAtom)}
      group={group}
      scans
      filters={
        <>
          <BranchFilter />
          <Filter
            title={strings.group}
            allLabel={strings.allProducts}
            options={groups}
            value={group}
            onChange={setGroup}
          />
        </>
      }
      nextStep={canEdit ? add : undefined}
      onPress={({ id }) => navigation.navigate('Product', { id })}
    />
  );
}
