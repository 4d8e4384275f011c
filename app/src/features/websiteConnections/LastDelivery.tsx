import type { Delivery } from '@mizan/domain/api/websiteConnections';
import { refusals } from '@mizan/domain/refusals';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { Banner } from '../../ui/Banner';
import { Section } from '../../ui/Card';
import type { ChipLook } from '../../ui/Chip';
import { fieldProblemText } from '../../ui/errorText';
import { leftToRight, useFormat } from '../../ui/format';
import { deliveryChips, strings } from './strings';

export function deliveryChip(delivery: Delivery | null): ChipLook {
  if (!delivery) return deliveryChips.none;
  return delivery.refusal ? deliveryChips.refused : deliveryChips.accepted;
}

export function LastDelivery({ delivery }: { delivery: Delivery | null }): ReactNode {
  return (
    <Section title={strings.lastDelivery}>
      {delivery ? (
        <Outcome {...delivery} />
      ) : (
        <Banner tone="muted" glyph={Clock} text={strings.noDelivery} />
      )}
    </Section>
  );
}

function Outcome({ at, refusal }: Delivery): ReactNode {
  const moment = useFormat().moment(at);
  if (!refusal) return <Banner tone="accent" glyph={CircleCheck} text={strings.accepted(moment)} />;

  const { code, fields = {} } = refusal;
  const cause = code === 'invalidInput' ? strings.unreadable : refusals[code].arabic;
  const problems = Object.entries(fields).map(
    ([path, problem]) => `${leftToRight(path)}: ${fieldProblemText(problem)}`,
  );
  return <Banner tone="danger" text={[strings.refused(moment), cause, ...problems].join('\n')} />;
}
