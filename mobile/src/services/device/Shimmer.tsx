import type { ReactElement } from 'react';
import SkeletonPlaceholder from 'react-native-skeleton-placeholder';

export interface ShimmerProps {
  colour: string;
  highlight: string;
  /** Plain views in the shape of what is loading. */
  children: ReactElement;
}

export function Shimmer({ colour, highlight, children }: ShimmerProps): ReactElement {
  return (
    <SkeletonPlaceholder backgroundColor={colour} highlightColor={highlight}>
      {children}
    </SkeletonPlaceholder>
  );
}
