import { router } from 'expo-router';
import { COMPACT_MAX_FONT_SCALE } from '../../constants/theme';
import { useAppSelector } from '../../hooks/useAppStore';
import { useIsNarrowForText } from '../../hooks/useIsNarrowForText';
import { describeLengthError, describeReversal } from '../../lib/planner/loopNotices';
import type { Plan } from '../../lib/planner/plan';
import { describeRouteGaps, type RouteGap } from '../../lib/planner/routeGaps';
import { selectUnits } from '../../store/settingsSlice';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { Pager } from '../common/Pager';
import { FiguresSkeleton } from '../map/FiguresSkeleton';
import { PanelHeading } from '../map/PanelHeading';
import { RouteFigures } from '../routes/RouteFigures';
import { RouteNotice } from '../routes/RouteNotice';
import type { Planning } from './usePlannedRoute';

interface PlanningResultProps {
  plan: Plan;
  planning: Planning;
  gaps: RouteGap[];
  suggestedName: string;
  onUndo: () => void;
}

/** The panel's content for a complete plan: progress, the failure, or the route's figures. */
export function PlanningResult({
  plan,
  planning,
  gaps,
  suggestedName,
  onUndo,
}: PlanningResultProps) {
  const units = useAppSelector(selectUnits);
  const isNarrow = useIsNarrowForText();
  if (planning.status === 'failed') {
    const { title, message, recoveryAction } = planning.failure;
    return (
      <>
        <PanelHeading title={title} subtitle={message} />
        {recoveryAction === 'retry' ? (
          <ButtonRow>
            <Button
              label="Saved routes"
              variant="secondary"
              size="small"
              onPress={() => router.dismissTo('/routes')}
            />
            <Button label="Try again" size="small" onPress={planning.retry} />
          </ButtonRow>
        ) : (
          <Button label="Undo last change" variant="secondary" size="small" onPress={onUndo} />
        )}
      </>
    );
  }
  if (planning.status !== 'loaded') {
    return (
      <>
        <PanelHeading title="Finding quiet ways…" />
        <FiguresSkeleton label="Planning the route" />
      </>
    );
  }
  const { route, routeIndex, routeCount, selectRoute, savedSummary } = planning;
  const pager = routeCount > 1 && (
    <Pager
      pageName="loop"
      positionText={isNarrow ? undefined : `${routeIndex + 1} of ${routeCount}`}
      hasPrevious={routeIndex > 0}
      hasNext={routeIndex < routeCount - 1}
      onStep={(step) => selectRoute(routeIndex + step)}
    />
  );
  return (
    <>
      <PanelHeading title={savedSummary?.name ?? suggestedName} trailing={pager} />
      {plan.mode === 'loop' && (
        <RouteNotice message={describeLengthError(route, plan.distanceM, units)} />
      )}
      <RouteNotice message={describeReversal(route, units)} />
      <RouteNotice message={describeRouteGaps(gaps, units)} />
      <RouteFigures route={route} />
      <AppText variant="small" color="textMuted" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        Signs on the ground win over the map.
      </AppText>
    </>
  );
}
