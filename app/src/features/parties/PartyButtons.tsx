import type { Party } from '@mizan/domain/api/parties';
import { settlingType } from '@mizan/domain/balances';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { ActionButton } from '../../ui/ActionButton';
import { Button } from '../../ui/Button';
import { Pair } from '../../ui/layout';
import { common } from '../../ui/strings';
import { useDeleteParty, useRestoreParty } from './queries';
import { strings, wordsOfKind } from './strings';

export function TradeButtons({ party }: { party: Party }): ReactNode {
  const { navigate } = useAppNavigation();
  const editor = party.kind === 'customer' ? 'InvoiceEditor' : 'BillEditor';
  return (
    <Pair>
      <Button
        label={wordsOfKind[party.kind].newDocument}
        onPress={() => navigate(editor, { initial: { partyId: party.id } })}
      />
      <VoucherButton party={party} look="secondary" />
    </Pair>
  );
}

export function VoucherButton({ party, look }: { party: Party; look?: 'secondary' }): ReactNode {
  const { id: partyId, kind } = party;
  const { navigate } = useAppNavigation();
  return (
    <Button
      look={look}
      label={wordsOfKind[kind].newVoucher}
      onPress={() => navigate('VoucherEditor', { initial: { type: settlingType[kind], partyId } })}
    />
  );
}

export function DeleteButton({ party }: { party: Party }): ReactNode {
  const navigation = useAppNavigation();
  const deleteParty = useDeleteParty(party.id);
  const question = {
    title: strings.deleteTitle,
    privateTitle: strings.deleteNamed(party.name),
    message: strings.deleteMessage,
    confirmLabel: common.delete,
    isDestructive: true,
  };

  async function remove(): Promise<void> {
    const { removed } = await deleteParty();
    if (removed) navigation.goBack();
  }

  return <ActionButton look="danger" label={common.delete} question={question} action={remove} />;
}

export function RestoreButton({ party }: { party: Party }): ReactNode {
  const restore = useRestoreParty(party.id);
  return <ActionButton look="secondary" label={strings.restore} action={restore} />;
}
