import type { Invoice } from '@mizan/domain/api/invoices';
import { canChangeHeldSale } from '@mizan/domain/permissions';
import type { ReactNode } from 'react';
import { useProfile } from '../../data/profile';
import { useAppNavigation } from '../../navigation/routes';
import { Banner } from '../../ui/Banner';
import { Column } from '../../ui/layout';
import { toDocumentForm } from '../documents/documentForm';
import { DraftButtons } from '../documents/DraftButtons';
import { strings } from './strings';
import { useSaveInvoice } from './useSaveInvoice';

export function DraftActions({ draft }: { draft: Invoice }): ReactNode {
  const navigation = useAppNavigation();
  const { user, company } = useProfile();
  const { issue } = useSaveInvoice(undefined);
  const heldNotice = draft.heldForOwner && <Banner tone="warning" text={strings.held} />;
  if (draft.heldForOwner && !canChangeHeldSale(user)) return heldNotice;

  return (
    <Column gap="md">
      {heldNotice}
      <DraftButtons
        draft={draft}
        postLabel={strings.issue}
        post={() => issue(toDocumentForm(draft, draft.lines, company))}
        onEdit={() =>
          navigation.navigate('InvoiceEditor', { initial: { ...draft, status: 'draft' } })
        }
      />
    </Column>
  );
}
