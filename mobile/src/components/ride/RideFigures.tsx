import { getDistanceQuantity } from '@hoofway/core';
import { useAppSelector } from '../../hooks/useAppStore';
import { getElapsedMs, getRideView } from '../../lib/ride/rideView';
import { selectUnits } from '../../store/settingsSlice';
import { formatElapsedTime, formatTimeOfDay } from '../../utils/timeFormat';
import { Figure, FigureRow } from '../common/Figure';
import { useRideValue } from './useRideValue';

function ElapsedTimeFigure() {
  const elapsedTime = useRideValue((ride) => formatElapsedTime(getElapsedMs(ride, ride.clockMs)));
  return elapsedTime && <Figure label="Time" value={elapsedTime} />;
}

function DistanceFigure() {
  const units = useAppSelector(selectUnits);
  const distance = useRideValue((ride) => getDistanceQuantity(ride.track.distanceM, units));
  return distance && <Figure label="Ridden" {...distance} />;
}

function StartTimeFigure() {
  const startTime = useRideValue((ride) => formatTimeOfDay(ride.startedAtMs));
  return startTime && <Figure label="Started" value={startTime} />;
}

function RemainingDistanceFigure() {
  const units = useAppSelector(selectUnits);
  const distance = useRideValue((ride) => {
    const { remainingM } = getRideView(ride, ride.clockMs);
    return remainingM === null ? null : getDistanceQuantity(remainingM, units);
  });
  return distance ? <Figure label="To go" {...distance} /> : <StartTimeFigure />;
}

/** The third figure is the distance to go on a route, and otherwise the start time. */
export function RideFigures({ isStartTimeRequired }: { isStartTimeRequired?: boolean }) {
  return (
    <FigureRow>
      <ElapsedTimeFigure />
      <DistanceFigure />
      {isStartTimeRequired ? <StartTimeFigure /> : <RemainingDistanceFigure />}
    </FigureRow>
  );
}
