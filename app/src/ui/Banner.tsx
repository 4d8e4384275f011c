import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from './Button';
import { Icon, type Glyph } from './Icon';
import { Column, Row } from './layout';
import { SpokenText } from './SpokenText';
import { common } from './strings';
import { Tappable } from './Tappable';
import { useColors } from './theme';
import { radius, space, type Tone } from './tokens';

interface Props {
  tone: Tone;
  text: string;
  glyph?: Glyph;
  onPress?: () => void;
  onClose?: () => void;
}

export function Banner({ tone, text, glyph, onPress, onClose }: Props): ReactNode {
  const colors = useColors();
  const content = (
    <Row gap="sm" style={[styles.banner, { backgroundColor: colors[`${tone}Soft`] }]}>
      <Icon glyph={glyph ?? (tone === 'info' ? Info : CircleAlert)} color={tone} />
      <Column fills>
        <SpokenText variant="label" color={tone}>
          {text}
        </SpokenText>
      </Column>
      {onPress && <Icon glyph={ChevronLeft} color={tone} />}
      {onClose && (
        <Column style={styles.close}>
          <IconButton label={common.close} glyph={X} color={tone} onPress={onClose} />
        </Column>
      )}
    </Row>
  );
  return onPress ? <Tappable onPress={onPress}>{content}</Tappable> : content;
}

const styles = StyleSheet.create({
  banner: { padding: space.md, borderRadius: radius.md },
  close: { margin: -space.md, marginStart: 0 },
});
