import { limits } from '@mizan/domain/limits';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, TextInput } from 'react-native';
import { useIsCovered } from '../../ui/BehindLock';
import { Input } from '../../ui/forms/Input';
import { useStrayScans } from '../../ui/forms/useStrayScans';
import { Row } from '../../ui/layout';
import { useColors } from '../../ui/theme';
import { radius, space } from '../../ui/tokens';
import { strings } from './strings';

interface Props {
  /** True while a sheet is over the field. */
  isPaused: boolean;
  onCode(code: string): void;
  end: ReactNode;
}

/**
 * Where a scanner that types sends its code and Enter. It takes the focus by itself, and shows the
 * keyboard only when tapped. Its text is not kept in state, which could fall behind a scanner.
 */
export function CodeInput({ isPaused, onCode, end }: Props): ReactNode {
  const colors = useColors();
  const input = useRef<TextInput>(null);
  const [hasFocus, setHasFocus] = useState(false);
  const [isTapped, setIsTapped] = useState(false);
  const isLocked = useIsCovered();
  const listens = useIsFocused() && !isLocked && !isPaused;

  useEffect(() => {
    if (!listens) return input.current?.blur();
    input.current?.focus();
    // Once a quantity or a search has been typed, the next scan would have nowhere to go.
    const subscription = Keyboard.addListener('keyboardDidHide', () => {
      if (!TextInput.State.currentlyFocusedInput()) input.current?.focus();
    });
    return () => subscription.remove();
  }, [listens]);

  useStrayScans(listens, (code) => {
    input.current?.focus();
    onCode(code);
  });

  function submit(text: string): void {
    input.current?.clear();
    if (text.trim() !== '') onCode(text.trim());
  }

  function leave(): void {
    setHasFocus(false);
    setIsTapped(false);
  }

  const borderColor = hasFocus ? colors.accent : colors.outline;
  return (
    <Row fills style={[styles.box, { borderColor, backgroundColor: colors.surface }]}>
      <Input
        ref={input}
        aria-label={strings.scanOrType}
        placeholder={strings.scanOrType}
        isLeftToRight
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={limits.codeLength}
        returnKeyType="done"
        submitBehavior="submit"
        showSoftInputOnFocus={isTapped}
        onPressIn={() => setIsTapped(true)}
        onFocus={() => setHasFocus(true)}
        onBlur={leave}
        onSubmitEditing={({ nativeEvent }) => submit(nativeEvent.text)}
      />
      {end}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: { minHeight: 48, gap: 0, paddingStart: space.md, borderWidth: 1, borderRadius: radius.md },
});
