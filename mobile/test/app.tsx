import { CommonActions } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { Account } from '@workforce/domain';
import { AppState, type AppStateStatus } from 'react-native';
import { mainNavigation } from '../src/app/navigation/MainNavigator';
import { Root } from '../src/app/Root';
import { createAppStore } from '../src/app/store';
import { startAlertDelivery } from '../src/services/push';
import { signIn } from '../src/services/session';
import { anAccount } from './accounts';
import { phone } from './phone';
import { scriptedServer } from './scriptedServer';

export { anAccount } from './accounts';
export { phone } from './phone';
export { page, tokenOf, type Call } from './scriptedServer';

const appStateListeners = new Set<(state: AppStateStatus) => void>();
let quit: (() => void) | undefined;

function kill() {
  quit?.();
  quit = undefined;
}

beforeEach(() => {
  phone.reset();
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((event, listener) => {
    if (event === 'change') appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) } as ReturnType<
      typeof AppState.addEventListener
    >;
  });
});

afterEach(kill);

/** The whole app, with its real store and navigation, over a scripted server and a fake phone. */
export function testApp(account: Account = anAccount()) {
  const server = scriptedServer(account);

  /** Starts the app as a launch does. A second call is a kill and a relaunch. */
  async function launch() {
    kill();
    const store = createAppStore();
    const stopAlerts = startAlertDelivery();
    const { unmount } = render(<Root store={store} />);
    quit = () => {
      unmount();
      store.close();
      stopAlerts();
    };
    await act(async () => {});
    return store;
  }

  async function open(route: string, params?: object) {
    await act(async () => mainNavigation.dispatch(CommonActions.navigate(route, params)));
  }

  return {
    account,
    server,
    launch,
    /** Opens a tab or a stack screen by its route name. */
    open,
    /** Launches signed in, at Home or at the given route. */
    async start(route?: string, params?: object) {
      const store = await launch();
      await screen.findByLabelText('Password');
      await act(() => signIn({ identifier: 'someone@example.com', password: 'a password' }));
      await screen.findByRole('tab', { name: 'Home' });
      if (route) await open(route, params);
      return store;
    },
    currentRoute: () => mainNavigation.getCurrentRoute(),
    /** Taps the button with this name; the last one, which is a dialog's, when there are two. */
    async tap(name: string | RegExp) {
      const buttons = await screen.findAllByRole('button', { name });
      await act(async () => {
        fireEvent.press(buttons.at(-1)!);
      });
    },
    async flip(name: string) {
      const toggle = await screen.findByRole('switch', { name, disabled: false });
      await act(async () => {
        fireEvent.press(toggle);
      });
    },
    async type(label: string, text: string) {
      const input = await screen.findByLabelText(label);
      await act(async () => fireEvent.changeText(input, text));
    },
    async moveTo(state: 'active' | 'background') {
      AppState.currentState = state;
      await act(async () => [...appStateListeners].forEach(listener => listener(state)));
    },
  };
}
