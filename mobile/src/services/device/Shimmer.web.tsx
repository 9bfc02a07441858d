import type { ReactElement } from 'react';
import type { ShimmerProps } from './Shimmer';

/** The sweep needs a native mask, so a browser shows the shapes still. */
export function Shimmer({ children }: ShimmerProps): ReactElement {
  return children;
}
