import { distanceText } from '@workforce/domain';
import type { ReactElement } from 'react';
import { ActionButton } from '../components/ActionButton';
import { AppText } from '../components/AppText';
import { Column } from '../components/layout';
import { Notice } from '../feedback/Notice';
import { LocationNeeded } from './LocationNeeded';
import type { FixRequester } from './useFixRequest';

interface Props {
  fix: FixRequester;
  /** The handler of the button that asked for the fix. */
  onRetry: () => unknown;
}

function Explanation({ fix: { state, accuracyM, cancel } }: Pick<Props, 'fix'>): ReactElement {
  // Rounded up, so that 100.4 m is never shown as the 100 m that would have been enough.
  const reached = state.best && distanceText(Math.ceil(state.best.accuracyM));
  const goal = Number.isFinite(accuracyM) ? ` ${accuracyM} m or better is needed.` : '';
  switch (state.phase) {
    case 'waiting':
      return (
        <Notice
          icon="crosshairs-gps"
          title="Finding your position…"
          message={`${reached ? `Accurate to ${reached} so far.` : 'No signal yet.'}${goal}`}
          action={{ label: 'Cancel', onPress: cancel }}
        />
      );
    case 'poor':
      return (
        <Notice
          tone="warning"
          icon="crosshairs-question"
          title={reached ? 'Position not accurate enough' : 'No position found'}
          message={`${reached ? `The best was ${reached}.${goal} ` : ''}Move into the open and try again.`}
        />
      );
    default:
      return <LocationNeeded obstacle={state.permission ?? 'switched_off'} />;
  }
}

/** Says how the wait for a fix is going, and what to do when it fails. */
export function FixProgress({ fix, onRetry }: Props): ReactElement | null {
  if (fix.state.phase === 'idle') {
    return null;
  }

  function simulate(): void {
    fix.simulate?.();
    if (!fix.waiting) {
      onRetry();
    }
  }

  return (
    <Column gap="sm">
      <Explanation fix={fix} />
      {!fix.waiting && (
        <ActionButton label="Try again" icon="refresh" kind="outline" onPress={onRetry} />
      )}
      {fix.simulate && (
        <>
          <ActionButton
            label="Use a simulated position"
            icon="flask-outline"
            kind="tinted"
            tone="info"
            onPress={simulate}
          />
          <AppText variant="meta" centred>
            For sample data only. It is recorded as a mocked position.
          </AppText>
        </>
      )}
    </Column>
  );
}
