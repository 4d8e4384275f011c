import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { RowGroup } from '../../ui/Card';
import { ListRow } from '../../ui/lists/ListRow';
import { strings } from './strings';

export function PhoneMenu(): ReactNode {
  const { navigate } = useAppNavigation();
  return (
    <RowGroup title={strings.thisPhone}>
      <ListRow glyph={SunMoon} title={strings.appearance} onPress={() => navigate('Appearance')} />
      <ListRow
        glyph={LockKeyhole}
        title={strings.appLock}
        onPress={() => navigate('LockSetting')}
      />
      <ListRow glyph={CloudUpload} title={strings.outbox} onPress={() => navigate('Outbox')} />
    </RowGroup>
  );
}
