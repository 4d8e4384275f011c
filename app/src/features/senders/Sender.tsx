import { toInternational, whatsAppUrl } from '@mizan/domain/phones';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserPlus from 'lucide-react-native/icons/user-plus';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useDevice } from '../../data/phone';
import { useProfile } from '../../data/profile';
import { useAppNavigation } from '../../navigation/routes';
import { ActionButton } from '../../ui/ActionButton';
import { ActionGroup } from '../../ui/ActionGroup';
import { RowGroup } from '../../ui/Card';
import { leftToRight } from '../../ui/format';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/lists/ListRow';
import { useAddCustomer } from './queries';
import { strings } from './strings';

interface Props {
  customerName: string;
  phone: string | null;
  customer: { id: string; name: string } | null;
}

/** Who sent an order or a message: a known customer, or someone who can be added as one. */
export function Sender({ customerName, phone, customer }: Props): ReactNode {
  const navigation = useAppNavigation();
  const device = useDevice();
  const addCustomer = useAddCustomer();
  const { currency } = useProfile().company;
  const chatUrl = phone && whatsAppUrl(phone, currency);

  function addAsCustomer(): Promise<unknown> {
    return addCustomer({ name: customerName, phone: phone && toInternational(phone, currency) });
  }

  return (
    <RowGroup>
      <ListRow
        glyph={UserRound}
        tone={customer ? 'accent' : 'muted'}
        title={customer?.name ?? customerName}
        details={[phone && leftToRight(phone)]}
        onPress={customer ? () => navigation.navigate('Party', { id: customer.id }) : undefined}
      />
      {chatUrl && (
        <ActionGroup>
          <Row gap="xs" wraps style={styles.actions}>
            <ActionButton
              look="plain"
              glyph={MessageCircle}
              label={strings.whatsApp}
              action={() => device.openUrl(chatUrl)}
            />
            {!customer && (
              <ActionButton
                look="plain"
                glyph={UserPlus}
                label={strings.addAsCustomer}
                action={addAsCustomer}
              />
            )}
          </Row>
        </ActionGroup>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  actions: { justifyContent: 'space-evenly' },
});
