import type { TappedPush } from '../../device/Notifications';
import { isRefType, openRecord } from '../../navigation/openRecord';
import { useAppNavigation } from '../../navigation/routes';
import { useMarkRead } from './queries';

export function useOpenNotification(): (tapped: TappedPush & { read?: boolean }) => void {
  const navigation = useAppNavigation();
  const markRead = useMarkRead();

  return ({ id, read, refType, refId }) => {
    if (!read) markRead(id);
    if (isRefType(refType)) openRecord(navigation, refType, refId);
    else navigation.navigate('Notifications');
  };
}
