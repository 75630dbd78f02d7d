import { jest } from '@jest/globals';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { Route } from '@tableside/core/api';
import { QueryClientProvider } from '@tanstack/react-query';
import { configure, render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Provider as StoreProvider } from 'react-redux';
import { Theme } from '../components/Theme';
import { createConnection } from '../live/connection';
import { ConnectionContext } from '../live/hooks';
import { device } from '../platform/device';
import * as client from '../services/client';
import { createStore } from '../store/store';
import { restaurant } from './records';

type Answers = {
  [R in Route]?:
    client.Answer<R> | ((input: client.Input<R>) => client.Answer<R>);
};

// React Native loads its modules on first use, which on a cold cache outlasts the usual second.
configure({ asyncUtilTimeout: 20_000 });

export class SilentSocket {
  addEventListener() {}
  close() {}
}

const Stack = createNativeStackNavigator();

/** Gives every connection made from now on these answers; any other request fails. */
export function fakeRequests(given: Answers) {
  const answers: Answers = { 'GET /restaurant': restaurant, ...given };
  const request = jest.fn(async (route: Route, input?: unknown) => {
    const answer: unknown = answers[route];
    if (!(route in answers))
      throw new Error(`The test has no answer for ${route}.`);
    return typeof answer === 'function' ? answer(input) : answer;
  });
  jest.spyOn(client, 'createClient').mockReturnValue(request);
  return request;
}

/** Renders a screen on a live connection whose requests get these answers. */
export function renderScreen(screen: ReactElement, given: Answers = {}) {
  const request = fakeRequests(given);
  const store = createStore();
  const connection = createConnection({
    serverUrl: 'http://localhost',
    device,
    WebSocket: SilentSocket,
  });
  const { queries, mutations } = connection.queryClient.getDefaultOptions();
  connection.queryClient.setDefaultOptions({
    queries: { ...queries, retry: false, gcTime: Infinity },
    mutations: { ...mutations, gcTime: Infinity },
  });
  connection.status.set('live');

  render(
    <StoreProvider store={store}>
      <Theme>
        <ConnectionContext value={connection}>
          <QueryClientProvider client={connection.queryClient}>
            <NavigationContainer>
              <Stack.Navigator screenOptions={{ headerShown: false }}>
                <Stack.Screen name="Tested">{() => screen}</Stack.Screen>
              </Stack.Navigator>
            </NavigationContainer>
          </QueryClientProvider>
        </ConnectionContext>
      </Theme>
    </StoreProvider>,
  );
  return { request, store, connection };
}
