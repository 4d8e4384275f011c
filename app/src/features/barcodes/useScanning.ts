import type { Product } from '@mizan/domain/api/products';
import { useState } from 'react';
import { useDevice } from '../../data/phone';
import { findProductByCode } from '../../data/replica/products';
import { useWorkspace } from '../../data/workspace';
import { errorText, UserError } from '../../ui/errorText';
import { leftToRight, useFormat } from '../../ui/format';
import { strings } from './strings';

/** Adds one of a product, and answers with how much of it there now is. */
export type AddOne = (product: Product) => number | Promise<number>;

interface Outcome {
  isAdded: boolean;
  text: string;
  unknownCode?: string;
}

interface Scanning {
  scan(code: string): Promise<void>;
  /** Of the last scan. */
  outcome: Outcome | undefined;
  forget(): void;
}

/** Looks codes up in the replica, so that scanning needs no signal. */
export function useScanning(addOne: AddOne): Scanning {
  const device = useDevice();
  const format = useFormat();
  const { database } = useWorkspace();
  const [outcome, setOutcome] = useState<Outcome>();

  async function addByCode(code: string): Promise<Outcome> {
    const product = await findProductByCode(database, code);
    if (!product)
      return { isAdded: false, text: strings.unknown(leftToRight(code)), unknownCode: code };
    if (product.archived) throw new UserError(strings.archived(product.name));

    const qty = await addOne(product);
    device.signalSuccess();
    return { isAdded: true, text: strings.scanned(product.name, format.quantity(qty)) };
  }

  return {
    outcome,
    forget: () => setOutcome(undefined),
    scan: (code) =>
      addByCode(code).then(setOutcome, (error: unknown) =>
        setOutcome({ isAdded: false, text: errorText(error) }),
      ),
  };
}
