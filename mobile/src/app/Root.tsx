import type { ReactElement } from 'react';
import { Provider } from 'react-redux';
import { BiometricGateScreen, SignInScreen } from '../features/auth';
import { accountKey, useSession } from '../services/session';
import type { AppStore } from '../services/state';
import { AccountTree } from './providers/AccountTree';
import { Appearance } from './providers/Appearance';

function SessionGate(): ReactElement | null {
  const { phase, account } = useSession();
  if (account) return <AccountTree key={accountKey(account)} account={account} />;
  if (phase === 'starting') return null;
  return phase === 'locked' ? <BiometricGateScreen /> : <SignInScreen />;
}

export function Root({ store }: { store: AppStore }): ReactElement {
  return (
    <Provider store={store}>
      <Appearance>
        <SessionGate />
      </Appearance>
    </Provider>
  );
}
