import type { LeaveRequest } from '@mizan/domain/api/leaveRequests';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ActionButton } from '../../ui/ActionButton';
import { ActionPair } from '../../ui/ActionGroup';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { space } from '../../ui/tokens';
import { LeaveRow } from './LeaveRow';
import { useDecideLeave } from './queries';
import { strings } from './strings';

/** A request with all that is needed to decide it where it stands. */
export function LeaveToDecide({ request }: { request: LeaveRequest }): ReactNode {
  return (
    <Column style={{ backgroundColor: useColors().surface }}>
      <LeaveRow request={request} />
      <Column gap="md" style={styles.decision}>
        {request.reason !== '' && <Text numberOfLines={2}>{request.reason}</Text>}
        <DecisionButtons key={request.id} request={request} />
      </Column>
    </Column>
  );
}

export function DecisionButtons({ request }: { request: LeaveRequest }): ReactNode {
  const decide = useDecideLeave(request.id);
  const rejection = {
    title: strings.rejectTitle,
    privateTitle: strings.rejectNamed(request.userName),
    confirmLabel: strings.reject,
    isDestructive: true,
  };
  return (
    <ActionPair>
      <ActionButton label={strings.approve} action={() => decide('approved')} />
      <ActionButton
        look="danger"
        label={strings.reject}
        question={rejection}
        action={() => decide('rejected')}
      />
    </ActionPair>
  );
}

const styles = StyleSheet.create({
  decision: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});
