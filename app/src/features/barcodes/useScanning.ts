import type { Product } from '@mizan/domain/api/products';
import { useState } from 'react';
import { useDevice } from '../../data/phone';
import { findProductByCode } from '../../data/replica/products';
import { useWorkspace } from '../../data/workspace';
import { errorText } from '../../ui/errorText';
import { leftToRight, useFormat } from '../../ui/format';
import { strings } from './strings';

/** Adds one of a product, and answers with how much of it there now is. */
export type AddOne = (product: Product) => number | Promise<number>;

interface Miss {
  text: string;
  unknownCode?: string;
}

interface Scanning {
  scan(code: string): Promise<void>;
  /** What the last scan added, if it added anything. */
  added: string | undefined;
  /** Outlasts later scans, since a cashier may scan a whole basket before looking up. */
  miss: Miss | undefined;
  forget(): void;
}

/** Looks codes up in the replica, so that scanning needs no signal. */
export function useScanning(addOne: AddOne): Scanning {
  const device = useDevice();
  const format = useFormat();
  const { database } = useWorkspace();
  const [added, setAdded] = useState<string>();
  const [miss, setMiss] = useState<Miss>();

  async function addByCode(code: string): Promise<void> {
    const product = await findProductByCode(database, code);
    if (!product) return showMiss({ text: strings.unknown(leftToRight(code)), unknownCode: code });
    if (product.archived) return showMiss({ text: strings.archived(product.name) });

    const qty = await addOne(product);
    device.signalSuccess();
    setAdded(strings.scanned(product.name, format.quantity(qty)));
  }

  function showMiss(next: Miss | undefined): void {
    setAdded(undefined);
    setMiss(next);
  }

  return {
    added,
    miss,
    forget: () => showMiss(undefined),
    scan: (code) => addByCode(code).catch((error: unknown) => showMiss({ text: errorText(error) })),
  };
}
