import {
  getCompassDirection,
  getShortDistanceQuantity,
  type InstructionType,
  type Units,
} from '@hoofway/core';
import type { RideView } from '../../lib/ride/rideView';

export type GuidanceSymbol =
  InstructionType | 'paused' | 'gps' | 'offRoute' | 'rerouting' | 'bearing' | 'free' | 'stable';

export interface GuidanceDisplay {
  symbol: GuidanceSymbol;
  isCaution: boolean;
  /** A distance when `unit` is set, otherwise a status. */
  headline: string;
  unit?: string;
  text: string;
}

/** A second turn this close to the first is shown with it. */
const CHAINED_TURN_DISTANCE_M = 60;

const CHAINED_TURN_TEXTS: Record<InstructionType, string> = {
  left: ', then left',
  right: ', then right',
  straight: ', then straight on',
  uturn: ', then turn round',
  arrive: '',
};

function createCaution(symbol: GuidanceSymbol, headline: string, text: string): GuidanceDisplay {
  return { symbol, isCaution: true, headline, text };
}

function getDistanceHeadline(distanceM: number, units: Units) {
  const { value, unit } = getShortDistanceQuantity(distanceM, units);
  return { headline: value, unit };
}

/** What the panel above the map says: the next turn, or why there is none. */
export function getGuidanceDisplay(view: RideView, units: Units): GuidanceDisplay {
  const {
    guidanceStatus,
    gpsStatus,
    isHeadingHome,
    nextInstruction,
    followingInstruction,
    bearing,
  } = view;

  if (view.phase === 'paused') return createCaution('paused', 'Paused', 'The alarm is off');
  if (gpsStatus === 'waiting')
    return createCaution('gps', 'Waiting for GPS', 'It is quickest under open sky');
  if (gpsStatus === 'lost') return createCaution('gps', 'No GPS', 'Looking for your position');
  if (guidanceStatus === 'offRoute')
    return createCaution('offRoute', 'Off route', 'You have left the route');
  if (guidanceStatus === 'rerouting') {
    return createCaution(
      'rerouting',
      'Finding a way',
      isHeadingHome ? 'Home to your stable' : 'Back to your route',
    );
  }
  if (guidanceStatus === 'arrived') {
    const headline = isHeadingHome ? "You're home" : "You've arrived";
    return {
      symbol: isHeadingHome ? 'stable' : 'arrive',
      isCaution: false,
      headline,
      text: 'Hold End to finish your ride',
    };
  }
  if (bearing) {
    const target = isHeadingHome ? 'Stable' : 'Route';
    const text = `${target} is ${getCompassDirection(bearing.bearingDeg)}. Straight line, not a route`;
    return {
      symbol: 'bearing',
      isCaution: true,
      ...getDistanceHeadline(bearing.distanceM, units),
      text,
    };
  }
  if (nextInstruction) {
    const isChained =
      followingInstruction &&
      followingInstruction.distanceM - nextInstruction.distanceM <= CHAINED_TURN_DISTANCE_M;
    const text =
      nextInstruction.text + (isChained ? CHAINED_TURN_TEXTS[followingInstruction.type] : '');
    return {
      symbol: nextInstruction.type,
      isCaution: false,
      ...getDistanceHeadline(nextInstruction.distanceM, units),
      text,
    };
  }
  if (guidanceStatus === 'free')
    return { symbol: 'free', isCaution: false, headline: 'Free ride', text: 'Recording your path' };
  return {
    symbol: 'straight',
    isCaution: false,
    headline: 'Follow the route',
    text: 'It is the blue line on the map',
  };
}
