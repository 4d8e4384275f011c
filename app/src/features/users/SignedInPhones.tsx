import type { SignedInPhone } from '@mizan/domain/api/users';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useConfirm } from '../../data/useConfirm';
import { Banner } from '../../ui/Banner';
import { Card, RowGroup, Section } from '../../ui/Card';
import { ListRow } from '../../ui/lists/ListRow';
import { Loaded } from '../../ui/Loaded';
import { Tappable } from '../../ui/Tappable';
import { Text } from '../../ui/Text';
import { useAction } from '../../ui/useAction';
import { useRecentMoment } from '../../ui/useRecentMoment';
import { usePhones, useUserActions } from './queries';
import { signOutQuestion, strings } from './strings';

export function SignedInPhones({ userId }: { userId: string }): ReactNode {
  const confirm = useConfirm();
  const { signOutPhone } = useUserActions();
  const { run, failure } = useAction();

  async function askAndSignOut(phone: SignedInPhone): Promise<void> {
    if (await confirm(signOutQuestion)) await signOutPhone(phone.id);
  }

  return (
    <Section title={strings.phones}>
      {failure && <Banner tone="danger" text={failure} />}
      <Loaded from={usePhones(userId)}>
        {({ items }) =>
          items.length === 0 ? (
            <Card>
              <Text color="muted">{strings.noPhones}</Text>
            </Card>
          ) : (
            <RowGroup>
              {items.map((phone) => (
                <PhoneRow
                  key={phone.id}
                  phone={phone}
                  onSignOut={() => run(() => askAndSignOut(phone))}
                />
              ))}
            </RowGroup>
          )
        }
      </Loaded>
    </Section>
  );
}

function PhoneRow({ phone, onSignOut }: { phone: SignedInPhone; onSignOut(): void }): ReactNode {
  const recentMoment = useRecentMoment();
  const { deviceName, lastSyncAt, isCurrent } = phone;
  const name = deviceName || strings.unnamedPhone;

  return (
    <ListRow
      glyph={Smartphone}
      title={name}
      details={[lastSyncAt ? strings.lastSync(recentMoment(lastSyncAt)) : strings.neverSynced]}
      chip={isCurrent ? { label: strings.thisPhone, tone: 'accent' } : undefined}
      end={
        !isCurrent && (
          <Tappable aria-label={`${strings.signOutPhone} ${name}`} onPress={onSignOut}>
            <Text variant="label" color="danger" isCentered>
              {strings.signOutPhone}
            </Text>
          </Tappable>
        )
      }
    />
  );
}
