import { addressText } from '@mizan/domain/addresses';
import type { Party } from '@mizan/domain/api/parties';
import { toLatinDigits } from '@mizan/domain/arabicText';
import { whatsAppUrl } from '@mizan/domain/phones';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useDevice } from '../../data/phone';
import { useProfile } from '../../data/profile';
import { ActionButton } from '../../ui/ActionButton';
import { ActionPair } from '../../ui/ActionGroup';
import { Card } from '../../ui/Card';
import { Fact } from '../../ui/Fact';
import { leftToRight } from '../../ui/format';
import { addressWords, common } from '../../ui/strings';
import { strings } from './strings';

export function PartyContact({ party }: { party: Party }): ReactNode {
  const { phone, email, taxNo } = party;
  const address = addressText(party.address);
  if (![phone, email, taxNo, address].some(Boolean)) return null;

  return (
    <Card>
      <Fact label={strings.phone} value={phone && leftToRight(phone)} />
      {phone && <PhoneButtons phone={phone} />}
      <Fact label={common.email} value={email && leftToRight(email)} />
      <Fact label={strings.taxNo} value={taxNo && leftToRight(taxNo)} />
      <Fact label={addressWords.address} value={address} />
    </Card>
  );
}

function PhoneButtons({ phone }: { phone: string }): ReactNode {
  const { openUrl } = useDevice();
  const chatUrl = whatsAppUrl(phone, useProfile().company.currency);
  const callUrl = `tel:${toLatinDigits(phone).replace(/[^\d+]/g, '')}`;

  return (
    <ActionPair>
      <ActionButton
        look="secondary"
        glyph={Phone}
        label={strings.call}
        action={() => openUrl(callUrl)}
      />
      {chatUrl && (
        <ActionButton
          look="secondary"
          glyph={MessageCircle}
          label={strings.whatsApp}
          action={() => openUrl(chatUrl)}
        />
      )}
    </ActionPair>
  );
}
