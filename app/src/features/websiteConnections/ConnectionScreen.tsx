import type { WebsiteConnection } from '@mizan/domain/api/websiteConnections';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useBranchName, useProfile } from '../../data/profile';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { ActionButton } from '../../ui/ActionButton';
import { Fact } from '../../ui/Fact';
import { Loaded } from '../../ui/Loaded';
import { Screen } from '../../ui/Screen';
import { common } from '../../ui/strings';
import { TitleCard } from '../../ui/TitleCard';
import { useHeaderButton } from '../../ui/useHeaderButton';
import { deliveryChip, LastDelivery } from './LastDelivery';
import { useConnection, useRemoveConnection, useReplaceSecret } from './queries';
import { SetUp } from './SetUp';
import { kindNames, strings } from './strings';

const replaceQuestion = {
  title: strings.replaceTitle,
  message: strings.replaceMessage,
  confirmLabel: strings.replaceSecret,
  isDestructive: true,
};

const removeQuestion = {
  title: strings.removeTitle,
  message: strings.removeMessage,
  confirmLabel: strings.remove,
  isDestructive: true,
};

export function ConnectionScreen({ route }: ScreenProps<'WebsiteConnection'>): ReactNode {
  return (
    <Loaded from={useConnection(route.params.id)}>
      {(connection) => <ConnectionDetail connection={connection} />}
    </Loaded>
  );
}

function ConnectionDetail({ connection }: { connection: WebsiteConnection }): ReactNode {
  const navigation = useAppNavigation();
  const branchName = useBranchName();
  const { vatRegistered } = useProfile().company;
  const replaceSecret = useReplaceSecret(connection.id);
  const remove = useRemoveConnection(connection.id);
  const prices = connection.pricesIncludeVat ? strings.withVat : strings.withoutVat;
  useHeaderButton({
    label: common.edit,
    glyph: Pencil,
    onPress: () => navigation.navigate('WebsiteConnectionEditor', { connection }),
  });

  async function removeAndLeave(): Promise<void> {
    await remove();
    navigation.goBack();
  }

  return (
    <Screen>
      <TitleCard title={kindNames[connection.kind]} chip={deliveryChip(connection.lastDelivery)}>
        <Fact label={common.branch} value={branchName(connection.branchId)} />
        <Fact label={strings.prices} value={vatRegistered && prices} />
      </TitleCard>
      <LastDelivery delivery={connection.lastDelivery} />
      <SetUp connection={connection} />
      <ActionButton
        look="secondary"
        label={strings.replaceSecret}
        question={replaceQuestion}
        action={replaceSecret}
      />
      <ActionButton
        look="danger"
        label={strings.remove}
        question={removeQuestion}
        action={removeAndLeave}
      />
    </Screen>
  );
}
