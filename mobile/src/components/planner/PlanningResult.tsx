import { router } from 'expo-router';
import { COMPACT_MAX_FONT_SCALE } from '../../constants/theme';
import { useIsNarrowForText } from '../../hooks/useIsNarrowForText';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { Pager } from '../common/Pager';
import { FiguresSkeleton } from '../map/FiguresSkeleton';
import { PanelHeading } from '../map/PanelHeading';
import { RouteFigures } from '../routes/RouteFigures';
import type { Planning } from './usePlannedRoute';

interface PlanningResultProps {
  planning: Planning;
  routeName: string;
  onUndo: () => void;
}

/** The panel's content for a complete plan: progress, the failure, or the route's figures. */
export function PlanningResult({ planning, routeName, onUndo }: PlanningResultProps) {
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
  const { route, routeIndex, routeCount, selectRoute } = planning;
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
      <PanelHeading title={routeName} trailing={pager} />
      <RouteFigures route={route} />
      <AppText variant="small" color="textMuted" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        Signs on the ground win over the map.
      </AppText>
    </>
  );
}
