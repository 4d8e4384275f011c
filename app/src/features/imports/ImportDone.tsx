import { kindOfList, type ImportList, type ImportResult } from '@mizan/domain/api/imports';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { IconBadge } from '../../ui/Icon';
import { Row } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { SpokenText } from '../../ui/SpokenText';
import { Counts } from './Counts';
import { listWords, strings } from './strings';

interface Props {
  list: ImportList;
  result: ImportResult;
  onRestart(): void;
}

export function ImportDone({ list, result, onRestart }: Props): ReactNode {
  const { navigate } = useAppNavigation();

  function openList(): void {
    if (list === 'products') navigate('Products');
    else navigate('Parties', { kind: kindOfList[list] });
  }

  return (
    <Screen>
      <Card>
        <Row>
          <IconBadge glyph={CircleCheck} />
          <SpokenText variant="heading">{strings.done}</SpokenText>
        </Row>
        <Counts result={result} />
      </Card>
      <Button label={listWords[list].open} onPress={openList} />
      <Button look="plain" label={strings.importAnother} onPress={onRestart} />
    </Screen>
  );
}
