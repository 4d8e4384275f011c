import type { Drawer, DrawerClosing, DrawerClosingQuery } from '@mizan/domain/api/drawerClosings';
import { useServerList, useServerRecord, type Loading, type LoadingList } from '../../data/reads';

export function useDrawer(branchId: string): Loading<Drawer> {
  return useServerRecord(`/branches/${branchId}/drawer`);
}

export function useClosings(query: DrawerClosingQuery): LoadingList<DrawerClosing> {
  return useServerList('/drawer-closings', query);
}

export function useClosing(id: string): Loading<DrawerClosing> {
  return useServerRecord(`/drawer-closings/${id}`);
}
