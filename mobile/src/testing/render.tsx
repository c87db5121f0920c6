import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import type { ComponentType, PropsWithChildren, ReactElement } from 'react';

import type { Account } from '@/api/generated/types.gen';
import { ToastHost } from '@/components';
import { signedInLinking, signedOutLinking } from '@/navigation/linking';
import { navigationRef } from '@/navigation/routes';
import { ServicesContext, type Services } from '@/services';
import { ACCOUNT_QUERY_KEY, SessionContext, useSessionStore } from '@/session';

import { buildAccessToken, buildAccount } from './accounts';
import { apiMock } from './apiMock';
import { buildBilling, buildPush } from './services';

interface RenderOptions {
  /** Null renders signed out. */
  account?: Partial<Account> | null;
  services?: Partial<Services>;
}

const Stack = createNativeStackNavigator();
const ROUTE_NAMES = Object.keys({
  ...signedOutLinking.config.screens,
  ...signedInLinking.config.screens,
});

function signIn(queryClient: QueryClient, account: Account) {
  const { id: userId, plan } = account;
  const session = { accessToken: buildAccessToken({ sub: userId, plan }), userId, plan };
  useSessionStore.setState({ session });
  queryClient.setQueryData(ACCOUNT_QUERY_KEY, account);
  apiMock.onGet('/me').reply(200, account);
  return session;
}

function createProviders({ account = {}, services }: RenderOptions) {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, gcTime: Infinity },
      mutations: { networkMode: 'always', gcTime: Infinity },
    },
  });
  const session = account && signIn(queryClient, buildAccount(account));
  const allServices = { billing: buildBilling(), push: buildPush(), ...services };

  return function Providers({ children }: PropsWithChildren) {
    return (
      <ServicesContext value={allServices}>
        <QueryClientProvider client={queryClient}>
          <SessionContext value={session}>
            {children}
            <ToastHost />
          </SessionContext>
        </QueryClientProvider>
      </ServicesContext>
    );
  };
}

function BlankScreen() {
  return null;
}

/** Shows the subject above the tabs, in a stack where every real route is a blank screen. */
function TestNavigator({ params, children }: { params?: object; children: (props) => unknown }) {
  return (
    <NavigationContainer
      ref={navigationRef}
      initialState={{ routes: [{ name: 'Tabs' }, { name: 'Subject', params }] }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Subject">{children}</Stack.Screen>
        {ROUTE_NAMES.map((name) => (
          <Stack.Screen key={name} name={name} component={BlankScreen} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function getCurrentRoute() {
  const { name, params } = navigationRef.getCurrentRoute();
  return { name, params };
}

export function createWrapper(options: RenderOptions = {}) {
  const Providers = createProviders(options);
  return function Wrapper({ children }: PropsWithChildren) {
    return (
      <Providers>
        <TestNavigator>{() => children}</TestNavigator>
      </Providers>
    );
  };
}

export function renderWithProviders(element: ReactElement, options: RenderOptions = {}) {
  return { ...render(element, { wrapper: createWrapper(options) }), getCurrentRoute };
}

export function renderScreen(
  Subject: ComponentType<never>,
  { params, ...options }: RenderOptions & { params?: object } = {},
) {
  const navigator = (
    <TestNavigator params={params}>{(props) => <Subject {...props} />}</TestNavigator>
  );
  return { ...render(navigator, { wrapper: createProviders(options) }), getCurrentRoute };
}
