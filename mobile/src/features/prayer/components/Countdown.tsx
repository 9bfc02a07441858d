import type { ComponentProps, ReactElement } from 'react';
import { AppText, clockText, useNow } from '../../../shared';

type Props = { until: number } & Pick<ComponentProps<typeof AppText>, 'variant' | 'tone'>;

/** The only part of a screen that renders every second. */
export function Countdown({ until, ...look }: Props): ReactElement {
  const secondsLeft = Math.ceil((until - useNow()) / 1000);
  return (
    <AppText {...look} role="timer" tabular>
      {clockText(secondsLeft * 1000)}
    </AppText>
  );
}
