import { extensionOf, PDF, requirePhotoType } from '@mizan/domain/photos';
import { fromByteArray } from 'base64-js';
import FileText from 'lucide-react-native/icons/file-text';
import { useMemo, type ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import { useDevice } from '../../data/phone';
import type { Bytes } from '../../device/Files';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Tappable } from '../../ui/Tappable';
import { useColors } from '../../ui/theme';
import { radius } from '../../ui/tokens';
import { useAction } from '../../ui/useAction';
import { strings } from './strings';

/** A receipt. A tap hands it to the share sheet, to be opened, saved or sent. */
export function Photo({ bytes }: { bytes: Bytes }): ReactNode {
  const { files } = useDevice();
  const colors = useColors();
  const { run, failure } = useAction();
  const mediaType = requirePhotoType(bytes);
  const uri = useMemo(
    () => mediaType !== PDF && `data:${mediaType};base64,${fromByteArray(bytes)}`,
    [mediaType, bytes],
  );
  const name = `${strings.fileName}.${extensionOf(mediaType)}`;
  const share = (): void => run(() => files.share({ name, mediaType, bytes }));

  return (
    <>
      {failure && <Banner tone="danger" text={failure} />}
      {uri ? (
        <Tappable aria-label={strings.photo} onPress={share}>
          <Image
            source={{ uri }}
            resizeMode="contain"
            style={[styles.image, { backgroundColor: colors.mutedSoft }]}
          />
        </Tappable>
      ) : (
        <Button look="secondary" glyph={FileText} label={strings.pdf} onPress={share} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', aspectRatio: 3 / 4, borderRadius: radius.md },
});
