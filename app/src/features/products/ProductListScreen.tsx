import { canEditProducts } from '@mizan/domain/permissions';
import { useAtomValue } from 'jotai';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { branchFilterAtom } from '../../data/atoms';
import { useProfile } from '../../data/profile';
import type { ScreenProps } from '../../navigation/routes';
import { BranchFilter } from '../../ui/lists/BranchFilter';
import { useHeaderButton } from '../../ui/useHeaderButton';
import { ProductList } from './ProductList';
import { strings } from './strings';

export function ProductListScreen({ navigation }: ScreenProps<'Products'>): ReactNode {
  const canEdit = canEditProducts(useProfile().user);
  const add = {
    label: strings.newProduct,
    glyph: Plus,
    onPress: () => navigation.navigate('ProductEditor', {}),
  };
  useHeaderButton(canEdit && add);

  return (
    <ProductList
      branchId={useAtomValue(branchFilterAtom)}
      filters={<BranchFilter />}
      nextStep={canEdit ? add : undefined}
      onPress={({ id }) => navigation.navigate('Product', { id })}
    />
  );
}
