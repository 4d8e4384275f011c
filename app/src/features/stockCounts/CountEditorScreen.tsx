import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useState, type ReactNode } from 'react';
import { StyleSheet, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { CountedLine } from '../../data/countedLines';
import { useDefaultBranchId } from '../../data/profile';
import { useUncached } from '../../data/useUncached';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { ActionButton } from '../../ui/ActionButton';
import { Banner } from '../../ui/Banner';
import { errorText } from '../../ui/errorText';
import { useFormat } from '../../ui/format';
import { BranchPill } from '../../ui/forms/BranchPill';
import { Column, Row } from '../../ui/layout';
import { List } from '../../ui/lists/List';
import { Loaded } from '../../ui/Loaded';
import { useColors } from '../../ui/theme';
import { space } from '../../ui/tokens';
import { QueueBanner } from '../outbox/QueueBanner';
import { ProductAdder } from '../products/ProductAdder';
import { productForms } from '../stock/strings';
import { CountedRow } from './CountedRow';
import { useSendCount, useUnsentCount } from './queries';
import { strings } from './strings';
import { useCounting } from './useCounting';

/** The send button rides on the keyboard, so the focused row has to clear both. */
const SEND_BUTTON_ROOM = 88;

const sendQuestion = {
  title: strings.sendTitle,
  message: strings.sendMessage,
  confirmLabel: strings.sendLabel,
};

export function CountEditorScreen({ route }: ScreenProps<'StockCountEditor'>): ReactNode {
  const defaultBranchId = useDefaultBranchId();
  const { branchId = defaultBranchId } = route.params;
  return (
    <Loaded from={useUncached(['unsentCount', branchId], useUnsentCount(branchId).read)}>
      {(lines) => <CountEditor key={branchId} branchId={branchId} storedLines={lines} />}
    </Loaded>
  );
}

interface Props {
  branchId: string;
  storedLines: CountedLine[];
}

function CountEditor({ branchId, storedLines }: Props): ReactNode {
  const navigation = useAppNavigation();
  const colors = useColors();
  const format = useFormat();
  const insets = useSafeAreaInsets();
  const sendCount = useSendCount(branchId);
  const { lines, ...counting } = useCounting(useUnsentCount(branchId), storedLines);
  const [failure, setFailure] = useState<string>();

  function watch(change: Promise<unknown>): void {
    setFailure(undefined);
    change.catch((error: unknown) => setFailure(errorText(error)));
  }

  async function send(): Promise<void> {
    const { id } = await sendCount();
    navigation.replace('StockCount', { id });
  }

  return (
    <>
      <List
        from={{ data: lines, error: null }}
        scrollView={AboveKeyboard}
        controls={
          <Column gap="sm" style={styles.bar}>
            <Row>
              <BranchPill
                value={branchId}
                onChange={(id) => navigation.setParams({ branchId: id })}
              />
            </Row>
            <QueueBanner />
            <ProductAdder
              branchId={branchId}
              group="goods"
              onScan={counting.addOne}
              onPick={(product) => watch(counting.bringUp(product))}
            />
            {failure && <Banner tone="danger" text={failure} />}
          </Column>
        }
        empty={{
          glyph: ScanBarcode,
          title: strings.nothingCounted,
          hint: strings.nothingCountedHint,
        }}
        renderItem={(line) => (
          <CountedRow
            line={line}
            onChange={(qty) => watch(counting.recount(line, qty))}
            onRemove={() => watch(counting.remove(line))}
          />
        )}
      />
      {lines.length > 0 && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          style={[
            styles.bar,
            { backgroundColor: colors.surface, paddingBottom: insets.bottom + space.md },
          ]}
        >
          <ActionButton
            label={strings.send(format.count(lines.length, productForms))}
            question={sendQuestion}
            action={send}
          />
        </KeyboardStickyView>
      )}
    </>
  );
}

function AboveKeyboard(props: ScrollViewProps): ReactNode {
  return <KeyboardAwareScrollView {...props} bottomOffset={SEND_BUTTON_ROOM} />;
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
