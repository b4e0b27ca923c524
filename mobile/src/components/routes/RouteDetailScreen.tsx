import { format } from 'date-fns/format';
import { useLocalSearchParams } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Play from 'lucide-react-native/icons/play';
import RouteIcon from 'lucide-react-native/icons/route';
import { useCallback, useState } from 'react';
import { useAppSelector } from '../../hooks/useAppStore';
import { useAsyncData } from '../../hooks/useAsyncData';
import { useRuntime } from '../../hooks/useRuntime';
import { useStartRide } from '../../hooks/useStartRide';
import { describeRouteGaps } from '../../lib/planner/routeGaps';
import { selectStable } from '../../store/profileSlice';
import { selectRouteSummary } from '../../store/routesSlice';
import { selectUnits } from '../../store/settingsSlice';
import type { RouteSummary } from '../../types/models';
import { navigateBack } from '../../utils/navigation';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { MissingItemScreen } from '../common/MissingItemScreen';
import { FiguresSkeleton } from '../map/FiguresSkeleton';
import { MapScreenLayout } from '../map/MapScreenLayout';
import { createEndpointMarkers } from '../map/markers';
import { PanelHeading } from '../map/PanelHeading';
import { RouteFigures } from './RouteFigures';
import { RouteNotice } from './RouteNotice';
import { RouteOptionsSheet } from './RouteOptionsSheet';
import { useRouteOverlays } from './useRouteOverlays';

interface RouteDetailProps {
  summary: RouteSummary;
  /** What a GPX import that has just finished left out. */
  importNotice: string | undefined;
}

function RouteDetail({ summary, importNotice }: RouteDetailProps) {
  const { id, name, createdAt, unpavedPct } = summary;
  const { routes } = useRuntime();
  const stable = useAppSelector(selectStable);
  const units = useAppSelector(selectUnits);
  const { result, retry } = useAsyncData(useCallback(() => routes.loadRoute(id), [routes, id]));
  const route = result.status === 'loaded' ? result.data : null;
  const { gaps, connectors, markers } = useRouteOverlays(route);
  const { start, end } = route?.requestedEndpoints ?? {};
  const endpoints = start && end ? [start, end] : (route?.points ?? []);
  const [areOptionsOpen, setAreOptionsOpen] = useState(false);
  const { startRide, startRideSheet } = useStartRide();

  return (
    <MapScreenLayout
      map={{
        focus: route && { type: 'fit', points: [...route.points, ...connectors.flat()] },
        route: route?.points,
        connectors,
        stable,
        markers: [...markers, ...createEndpointMarkers(endpoints, stable)],
      }}
      toolbar={
        <>
          <IconButton label="Back" icon={ChevronLeft} variant="dark" onPress={navigateBack} />
          <IconButton
            label="Options"
            icon={Ellipsis}
            variant="dark"
            onPress={() => setAreOptionsOpen(true)}
          />
        </>
      }
      footer={
        <Button
          label="Start ride"
          icon={Play}
          disabled={!route}
          onPress={() => route && startRide({ type: 'route', route, routeId: id, routeName: name })}
        />
      }
    >
      <PanelHeading title={name} subtitle={`Saved ${format(createdAt, 'd MMMM yyyy')}`} />
      {!!importNotice && <Banner isCompact tone="caution" message={importNotice} />}
      {result.status === 'loading' && <FiguresSkeleton label="Loading the route" />}
      {result.status === 'failed' && (
        <Banner
          isCompact
          tone="error"
          message="The route couldn't be read from this phone. It has not been deleted."
          action={{ label: 'Try again', onPress: retry }}
        />
      )}
      <RouteNotice message={describeRouteGaps(gaps, units)} />
      {route && <RouteFigures route={route} />}
      {unpavedPct === null && (
        <Banner
          isCompact
          message="Followed as drawn. Its surface, and whether horses may use it, have not been checked."
        />
      )}
      {areOptionsOpen && (
        <RouteOptionsSheet
          summary={summary}
          onDeleted={navigateBack}
          onClose={() => setAreOptionsOpen(false)}
        />
      )}
      {startRideSheet}
    </MapScreenLayout>
  );
}

export function RouteDetailScreen() {
  const { id, importNotice } = useLocalSearchParams<{ id: string; importNotice?: string }>();
  const storedSummary = useAppSelector((state) => selectRouteSummary(state, id));
  // A deletion removes the summary before it succeeds or fails; the screen must outlast it.
  const [initialSummary] = useState(storedSummary);
  const summary = storedSummary ?? initialSummary;
  if (!summary) return <MissingItemScreen icon={RouteIcon} itemName="Route" />;
  return <RouteDetail summary={summary} importNotice={importNotice} />;
}
