import type { ReactElement } from 'react';
import { MainNavigator } from './src/app/navigation/MainNavigator';
import { allScreens } from './src/app/navigation/screens';
import { Appearance } from './src/app/providers/Appearance';
import { FeedbackProvider } from './src/shared';

export default function App(): ReactElement {
  return (
    <Appearance>
      <FeedbackProvider>
        <MainNavigator screens={allScreens} />
      </FeedbackProvider>
    </Appearance>
  );
}
