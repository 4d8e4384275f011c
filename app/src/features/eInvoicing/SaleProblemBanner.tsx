import { canEditProducts } from '@mizan/domain/permissions';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useProfile } from '../../data/profile';
import { useAppNavigation } from '../../navigation/routes';
import { Banner } from '../../ui/Banner';
import type { DocumentForm } from '../documents/documentForm';
import { useSaleProblem } from './saleProblem';

/** In the invoice editor: says at once what would be refused, and leads to where it is mended. */
export function SaleProblemBanner(): ReactNode {
  const { navigate } = useAppNavigation();
  const { user } = useProfile();
  const { control } = useFormContext<DocumentForm>();
  const [partyId, vatRate, lines] = useWatch({ control, name: ['partyId', 'vatRate', 'lines'] });
  const sale = { partyId, vatRate, lines: lines.map(({ productId }) => ({ productId })) };
  const { data } = useSaleProblem(sale);
  if (!data) return null;

  const { text, customer, product } = data;
  if (customer) {
    return (
      <Banner
        tone="warning"
        text={text}
        onPress={() => navigate('PartyEditor', { kind: 'customer', party: customer })}
      />
    );
  }
  if (product && canEditProducts(user)) {
    return (
      <Banner tone="warning" text={text} onPress={() => navigate('ProductEditor', { product })} />
    );
  }
  return <Banner tone="warning" text={text} />;
}
