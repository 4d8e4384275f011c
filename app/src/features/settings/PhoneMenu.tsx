import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { RowGroup } from '../../ui/Card';
import { ListRow } from '../../ui/lists/ListRow';
import { strings as lockStrings } from '../lock/strings';
import { strings as outboxStrings } from '../outbox/strings';
import { strings } from './strings';

export function PhoneMenu(): ReactNode {
  const { navigate } = useAppNavigation();
  return (
    <RowGroup title={strings.thisPhone}>
      <ListRow glyph={SunMoon} title={strings.appearance} onPress={() => navigate('Appearance')} />
      <ListRow
        glyph={LockKeyhole}
        title={lockStrings.title}
        onPress={() => navigate('LockSetting')}
      />
      <ListRow glyph={CloudUpload} title={outboxStrings.title} onPress={() => navigate('Outbox')} />
    </RowGroup>
  );
}
