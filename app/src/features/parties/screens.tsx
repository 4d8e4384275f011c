import { Stack } from '../../navigation/routes';
import { OpeningBalanceScreen } from './OpeningBalanceScreen';
import { PartyEditorScreen } from './PartyEditorScreen';
import { PartyListScreen } from './PartyListScreen';
import { PartyScreen } from './PartyScreen';
import { strings, wordsOfKind } from './strings';

export const partyScreens = (
  <Stack.Group>
    <Stack.Screen
      name="Parties"
      component={PartyListScreen}
      options={({ route }) => ({ title: wordsOfKind[route.params.kind].all })}
    />
    <Stack.Screen name="Party" component={PartyScreen} options={{ title: '' }} />
    <Stack.Screen
      name="OpeningBalance"
      component={OpeningBalanceScreen}
      options={{ title: strings.openingBalance }}
    />
    <Stack.Screen
      name="PartyEditor"
      component={PartyEditorScreen}
      options={({ route: { params } }) => ({
        title: params.party ? strings.editDetails : wordsOfKind[params.kind].add,
      })}
    />
  </Stack.Group>
);
