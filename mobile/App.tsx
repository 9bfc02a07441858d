import type { ReactElement } from 'react';
import { Root } from './src/app/Root';
import { createAppStore } from './src/app/store';
import { startAlertDelivery } from './src/services/push';

// Outside React: on duty, Android keeps this code running after the screens are gone.
const store = createAppStore();
startAlertDelivery();

export default function App(): ReactElement {
  return <Root store={store} />;
}
