import { canManageUsers } from '@mizan/domain/permissions';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { usePhone } from '../../data/phone';
import { useProfile } from '../../data/profile';
import { signOut } from '../../data/session';
import { useAppNavigation } from '../../navigation/routes';
import { ActionButton } from '../../ui/ActionButton';
import { RowGroup } from '../../ui/Card';
import { leftToRight } from '../../ui/format';
import { ListRow } from '../../ui/lists/ListRow';
import { Screen } from '../../ui/Screen';
import { roleNames } from '../users/strings';
import { CompanyMenu } from './CompanyMenu';
import { DataMenu } from './DataMenu';
import { MoneyMenu } from './MoneyMenu';
import { PhoneMenu } from './PhoneMenu';
import { StockMenu } from './StockMenu';
import { strings } from './strings';
import { TradeMenu } from './TradeMenu';

const signOutQuestion = {
  title: strings.signOutTitle,
  message: strings.signOutMessage,
  confirmLabel: strings.signOut,
  isDestructive: true,
};

export function MoreScreen(): ReactNode {
  const { navigate } = useAppNavigation();
  const phone = usePhone();
  const { user } = useProfile();
  return (
    <Screen>
      <RowGroup>
        <ListRow
          glyph={UserRound}
          title={user.displayName}
          details={[leftToRight(user.email)]}
          chip={{ label: roleNames[user.role], tone: 'accent' }}
          onPress={canManageUsers(user) ? () => navigate('User', { id: user.id }) : undefined}
        />
      </RowGroup>
      <TradeMenu />
      <StockMenu />
      <MoneyMenu />
      <CompanyMenu />
      <DataMenu />
      <PhoneMenu />
      <ActionButton
        look="danger"
        label={strings.signOut}
        question={signOutQuestion}
        action={() => signOut(phone)}
      />
    </Screen>
  );
}
