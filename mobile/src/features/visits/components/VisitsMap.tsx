import { type Visit, pointOf } from '@workforce/domain';
import type { ReactElement } from 'react';
import { Notice, useAppNavigation, useOrgTime } from '../../../shared';
import { PlaceMap } from '../../../shared/location';

export function VisitsMap({ visits }: { visits: readonly Visit[] }): ReactElement {
  const navigation = useAppNavigation();
  const { time } = useOrgTime();
  const pins = visits.flatMap(({ id, customer, scheduledAt }) => {
    const point = pointOf(customer);
    const label = `${customer.name}, ${time(scheduledAt)}`;
    const onPress = (): void => navigation.navigate('VisitDetail', { visitId: id });
    return point ? [{ ...point, id, label, onPress }] : [];
  });
  const unplaced = visits.length - pins.length;
  return (
    <>
      <PlaceMap pins={pins} height={300} />
      {unplaced > 0 && (
        <Notice
          icon="map-marker-question-outline"
          message={`${unplaced === 1 ? '1 visit is' : `${unplaced} visits are`} not on the map: no location is saved for the customer.`}
        />
      )}
    </>
  );
}
