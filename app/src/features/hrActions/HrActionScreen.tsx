import type { ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { Fact } from '../../ui/Fact';
import { useFormat } from '../../ui/format';
import { Loaded } from '../../ui/Loaded';
import { Screen } from '../../ui/Screen';
import { common } from '../../ui/strings';
import { Text } from '../../ui/Text';
import { TitleCard } from '../../ui/TitleCard';
import { useColleagueName } from '../colleagues/queries';
import { useHrAction } from './queries';
import { kindChips, strings } from './strings';

export function HrActionScreen({ route }: ScreenProps<'HrAction'>): ReactNode {
  const format = useFormat();
  const nameOf = useColleagueName();
  return (
    <Loaded from={useHrAction(route.params.id)}>
      {(action) => (
        <Screen>
          <TitleCard title={action.userName} chip={kindChips[action.kind]} text={action.note}>
            <Fact label={strings.issuedBy} value={nameOf(action.issuedBy)} />
            <Fact label={common.date} value={format.moment(action.at)} />
          </TitleCard>
          <Text variant="caption" color="muted" isCentered>
            {strings.privacy}
          </Text>
        </Screen>
      )}
    </Loaded>
  );
}
