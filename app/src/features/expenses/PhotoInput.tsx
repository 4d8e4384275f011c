import { PDF, requirePhotoSize, requirePhotoType } from '@mizan/domain/photos';
import Camera from 'lucide-react-native/icons/camera';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useEffect, useState, type ReactNode } from 'react';
import { useDevice } from '../../data/phone';
import type { Bytes } from '../../device/Files';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Pair } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useAction } from '../../ui/useAction';
import { Photo } from './Photo';
import { strings } from './strings';

interface Props {
  value: Bytes | undefined;
  onChange(photo: Bytes | undefined): void;
}

export function PhotoInput({ value, onChange }: Props): ReactNode {
  return (
    <Card title={strings.photo}>
      {value ? (
        <>
          <Photo bytes={value} />
          <Button look="plain" label={strings.removePhoto} onPress={() => onChange(undefined)} />
        </>
      ) : (
        <PhotoSources onPick={onChange} />
      )}
    </Card>
  );
}

function PhotoSources({ onPick }: { onPick(photo: Bytes): void }): ReactNode {
  const { photos, files } = useDevice();
  const { run, failure } = useAction();
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  useEffect(() => void photos.isCameraDenied().then(setIsCameraDenied), [photos]);

  async function takePhoto(): Promise<void> {
    const photo = await photos.take();
    if (photo) onPick(photo);
    else setIsCameraDenied(await photos.isCameraDenied());
  }

  async function pickFile(): Promise<void> {
    const file = await files.pick(['image/*', PDF]);
    if (!file) return;
    requirePhotoSize(file.size);
    const bytes = await file.read();
    const mediaType = requirePhotoType(bytes);
    onPick(mediaType === PDF ? bytes : await photos.shrink(bytes, mediaType));
  }

  const fileButton = (
    <Button
      look="secondary"
      glyph={Paperclip}
      label={strings.pickFile}
      onPress={() => run(pickFile)}
    />
  );
  return (
    <>
      {failure && <Banner tone="danger" text={failure} />}
      {isCameraDenied ? (
        <>
          <Text variant="caption" color="muted">
            {strings.cameraDenied}
          </Text>
          {fileButton}
        </>
      ) : (
        <Pair>
          <Button
            look="secondary"
            glyph={Camera}
            label={strings.takePhoto}
            onPress={() => run(takePhoto)}
          />
          {fileButton}
        </Pair>
      )}
    </>
  );
}
