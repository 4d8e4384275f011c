import { render, screen } from '@testing-library/react-native';
import { createElement } from 'react';
import { View } from 'react-native';
import { App } from '../../app/src/App';
import { openPhone } from '../../app/src/data/phone';
import { startSession } from '../../app/src/data/session';
import { workspaceAtom } from '../../app/src/data/workspace';
import { createSqlDriver } from '../../dev/createSqlDriver';
import { createStandInDevice } from '../../dev/device/createStandInDevice';
import { createAppState } from './appState';
import { see } from './gestures';
import { createNetwork } from './network';

/** A phone with the app installed but not open. It says yes to every dialog unless told otherwise. */
export function createPhone(server, parts = {}) {
  const network = createNetwork();
  const appState = createAppState();
  const driver = createSqlDriver();
  const device = {
    ...createStandInDevice({
      serverUrl: server.url,
      fetch: network.fetch,
      openDatabase: async () => driver,
      confirm: jest.fn(async () => true),
      DatePicker: (props) => createElement(View, { ...props, testID: 'date-picker' }),
    }),
    now: server.now,
    onNetworkChange: network.onChange,
    onAppStateChange: appState.onChange,
    ...parts,
  };

  const launch = () => render(createElement(App, { device }));
  return {
    device,
    network,
    appState,
    launch,
    restart() {
      screen.unmount();
      launch();
    },
  };
}

/** Opens the app on the dashboard, signed in as a member of a shop and already synced. */
export async function openApp(member, parts = {}) {
  const phone = createPhone(member.server, parts);
  const installed = await openPhone(phone.device);
  const { profile } = await member.get('/changes');
  await startSession(installed, { token: member.token, profile });
  const workspace = installed.store.get(workspaceAtom);
  await workspace.sync();
  workspace.close();

  phone.launch();
  await see('مبيعات اليوم');
  return phone;
}
