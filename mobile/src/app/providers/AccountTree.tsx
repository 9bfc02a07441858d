import { hasRank, type Account } from '@workforce/domain';
import { useMemo, type ReactElement } from 'react';
import { FeedbackProvider, orgTime, OrgTimeContext } from '../../shared';
import { MainNavigator } from '../navigation/MainNavigator';
import { allScreens } from '../navigation/screens';
import { AccountServices } from './AccountServices';

/** Everything that shows one account. Dialogs and toasts are inside, so they go when it does. */
export function AccountTree({ account }: { account: Account }): ReactElement {
  const { role } = account.user;
  const { timeZone } = account.organisation;
  const time = useMemo(() => orgTime(timeZone), [timeZone]);
  const screens = useMemo(
    () => allScreens.filter(({ access }) => !access || hasRank(role, access)),
    [role],
  );
  return (
    <OrgTimeContext value={time}>
      <FeedbackProvider>
        <MainNavigator screens={screens}>
          <AccountServices />
        </MainNavigator>
      </FeedbackProvider>
    </OrgTimeContext>
  );
}
