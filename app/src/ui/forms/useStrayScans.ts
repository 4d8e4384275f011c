import { atom, useStore } from 'jotai';
import { useEffect, useEffectEvent, useState } from 'react';
import { useDevice } from '../../data/phone';
import { createScanWatch } from './createScanWatch';
import type { InputProps } from './Input';

// A scanner that types sends its code to whichever field has the focus, such as a quantity.

const receiverAtom = atom<{ take(code: string): void } | undefined>(undefined);

/** While `listens`, is handed the codes that strayed into other fields. */
export function useStrayScans(listens: boolean, onCode: (code: string) => void): void {
  const store = useStore();
  const take = useEffectEvent(onCode);

  useEffect(() => {
    if (!listens) return;
    store.set(receiverAtom, { take: (code) => take(code) });
    return () => store.set(receiverAtom, undefined);
  }, [listens, store]);
}

interface Typing {
  value: string;
  onChangeText(text: string): void;
  /** Called for a person's Enter, never a scanner's. */
  onEnter(): void;
}

/** The props of an input that takes a scanned code back out of its text, and hands it on. */
export function useScanProofInput({ value, onChangeText, onEnter }: Typing): InputProps {
  const store = useStore();
  const { now } = useDevice();
  const [watch] = useState(() => createScanWatch(now));

  return {
    value,
    selectTextOnFocus: true,
    submitBehavior: 'submit',
    onFocus: watch.start,

    onChangeText(text) {
      watch.noteKey(value);
      onChangeText(text);
    },

    onSubmitEditing({ nativeEvent }) {
      const scan = watch.end(nativeEvent.text);
      if (!scan) return onEnter();
      onChangeText(scan.textBefore);
      store.get(receiverAtom)?.take(scan.code);
    },
  };
}
