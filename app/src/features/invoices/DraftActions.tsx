import type { Invoice } from '@mizan/domain/api/invoices';
import { canChangeHeldSale } from '@mizan/domain/permissions';
import type { ReactNode } from 'react';
import { useProfile } from '../../data/profile';
import { useAppNavigation } from '../../navigation/routes';
import { ActionButton } from '../../ui/ActionButton';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Column, Pair } from '../../ui/layout';
import { common } from '../../ui/strings';
import { toDocumentForm } from '../documents/documentForm';
import { useDeleteDraft } from './queries';
import { strings } from './strings';
import { useSaveInvoice } from './useSaveInvoice';

const deleteQuestion = {
  title: strings.deleteDraft,
  confirmLabel: common.delete,
  isDestructive: true,
};

export function DraftActions({ draft }: { draft: Invoice }): ReactNode {
  const navigation = useAppNavigation();
  const { user, company } = useProfile();
  const { issue } = useSaveInvoice(undefined);
  const deleteDraft = useDeleteDraft(draft.id);
  const heldNotice = draft.heldForOwner && <Banner tone="warning" text={strings.held} />;
  if (draft.heldForOwner && !canChangeHeldSale(user)) return heldNotice;

  async function deleteAndLeave(): Promise<void> {
    await deleteDraft();
    navigation.goBack();
  }

  return (
    <Column gap="md">
      {heldNotice}
      <ActionButton
        label={strings.issue}
        action={() => issue(toDocumentForm(draft, draft.lines, company))}
      />
      <Pair>
        <Button
          look="secondary"
          label={common.edit}
          onPress={() =>
            navigation.navigate('InvoiceEditor', { initial: { ...draft, status: 'draft' } })
          }
        />
        <ActionButton
          look="danger"
          label={common.delete}
          question={deleteQuestion}
          action={deleteAndLeave}
        />
      </Pair>
    </Column>
  );
}
