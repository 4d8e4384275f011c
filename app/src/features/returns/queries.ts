import type { DocumentSummary } from '@mizan/domain/api/documents';
import type { ReturnInput, ReturnKind, ReturnNote, VoidInput } from '@mizan/domain/api/returns';
import { useDevice } from '../../data/phone';
import { useServerRecord, type Loading } from '../../data/reads';
import { useSend } from '../../data/writes';
import { pathOf } from '../documents/queries';
import { useStockOverride } from '../documents/useStockOverride';
import { strings } from './strings';

const overrideQuestion = {
  title: strings.shortStock,
  message: strings.overrideWarning,
  confirmLabel: strings.override,
};

export function useReturn(kind: ReturnKind, id: string): Loading<ReturnNote> {
  return useServerRecord(pathOf({ kind, id }));
}

interface Returning {
  takeReturn(input: ReturnInput): Promise<void>;
  voidOriginal(input: VoidInput): Promise<void>;
}

export function useReturning(original: DocumentSummary): Returning {
  const device = useDevice();
  const send = useSend();
  const withStockOverride = useStockOverride(overrideQuestion);

  async function post(action: 'returns' | 'void', input: VoidInput): Promise<void> {
    await withStockOverride((overrideStock) =>
      send('POST', `${pathOf(original)}/${action}`, { ...input, overrideStock }),
    );
    device.signalSuccess();
  }

  return {
    takeReturn: (input) => post('returns', input),
    voidOriginal: (input) => post('void', input),
  };
}
