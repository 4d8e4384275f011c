import type { StockCount } from '@mizan/domain/api/stockCounts';
import { sumOf } from '@mizan/domain/money';
import { canPostCounts } from '@mizan/domain/permissions';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useBranchName, useProfile } from '../../data/profile';
import { ActionButton } from '../../ui/ActionButton';
import { Fact } from '../../ui/Fact';
import { useFormat } from '../../ui/format';
import { Column } from '../../ui/layout';
import { common } from '../../ui/strings';
import { TitleCard } from '../../ui/TitleCard';
import { space } from '../../ui/tokens';
import { useRecentMoment } from '../../ui/useRecentMoment';
import { OtherPhones, StillWaiting } from '../counting/Readiness';
import { useDecideCount } from './queries';
import { statusChips, strings } from './strings';

const approveQuestion = {
  title: strings.approveTitle,
  message: strings.approveMessage,
  confirmLabel: strings.approve,
};

const rejectQuestion = {
  title: strings.rejectTitle,
  message: strings.rejectMessage,
  confirmLabel: strings.reject,
  isDestructive: true,
};

export function CountSummary({ count }: { count: StockCount }): ReactNode {
  const { id, branchId, status, lines } = count;
  const format = useFormat();
  const branchName = useBranchName();
  const recentMoment = useRecentMoment();
  const { user } = useProfile();
  const decide = useDecideCount(id);
  const differing = lines.filter((line) => line.difference !== 0).length;
  const losses = sumOf(lines, ({ value = 0 }) => Math.max(-value, 0));
  const gains = sumOf(lines, ({ value = 0 }) => Math.max(value, 0));

  return (
    <Column gap="md" style={styles.summary}>
      <TitleCard title={branchName(branchId)} chip={statusChips[status]}>
        <Fact label={common.date} value={recentMoment(count.at)} />
        <Fact label={strings.countedBy} value={count.createdByName} />
        <Fact label={strings.decidedBy} value={count.decidedByName} />
        <Fact
          label={strings.differing}
          value={strings.outOf(format.digits(differing), format.digits(lines.length))}
        />
        <Fact label={strings.losses} value={losses > 0 && format.money(losses)} />
        <Fact label={strings.gains} value={gains > 0 && format.money(gains)} />
      </TitleCard>
      {status === 'pending' && (
        <>
          <StillWaiting branchId={branchId} />
          <OtherPhones branchId={branchId} />
        </>
      )}
      {status === 'pending' && canPostCounts(user) && (
        <Column gap="xs">
          <ActionButton
            label={strings.approve}
            question={approveQuestion}
            action={() => decide({ status: 'approved' })}
          />
          <ActionButton
            look="plain"
            label={strings.reject}
            question={rejectQuestion}
            action={() => decide({ status: 'rejected' })}
          />
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: { padding: space.lg },
});
