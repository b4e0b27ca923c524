import { MAX_TILE_ZOOM, MIN_TILE_ZOOM, palette, type LatLon, type LiveRide } from '@hoofway/core';
import L from 'leaflet';
import 'leaflet/dist/leaflet.css';
import { getElement, setVisible } from './dom';

const FIT_OPTIONS: L.FitBoundsOptions = { padding: [48, 48], maxZoom: 16, animate: false };

function toLatLng({ lat, lon }: LatLon): L.LatLngTuple {
  return [lat, lon];
}

function createCasedLine(options: L.PolylineOptions): L.FeatureGroup<L.Polyline> {
  return L.featureGroup([
    L.polyline([], { color: palette.lineCasing, weight: 8, interactive: false }),
    L.polyline([], { weight: 4.5, interactive: false, ...options }),
  ]);
}

function createDot(fillColor: string, radius: number): L.CircleMarker {
  return L.circleMarker([0, 0], {
    radius,
    fillColor,
    fillOpacity: 1,
    color: palette.lineCasing,
    weight: 3,
  });
}

/** The view follows the ride until the watcher moves the map. */
export function createRideMap() {
  const container = getElement('map');
  const map = L.map(container, {
    zoomControl: !L.Browser.mobile,
    // Leaflet defers layers until it has a view.
    center: [0, 0],
    zoom: MIN_TILE_ZOOM,
    minZoom: MIN_TILE_ZOOM,
    maxZoom: MAX_TILE_ZOOM,
  });
  map.attributionControl.setPrefix(false);
  const tileLayer = L.tileLayer('/tiles/{z}/{x}/{y}', {
    attribution: '© OpenStreetMap contributors',
  });

  const routeLine = createCasedLine({ color: palette.route, dashArray: '0.1 8' }).addTo(map);
  const trackLine = createCasedLine({ color: palette.track }).addTo(map);
  const startDot = createDot(palette.background, 6).bindTooltip('Start', {
    permanent: true,
    direction: 'top',
    offset: [0, -8],
  });
  const accuracyCircle = L.circle([0, 0], { radius: 0, stroke: false, fillOpacity: 0.18 });
  const riderDot = createDot(palette.route, 9);

  let followedPoints: L.LatLngTuple[] = [];
  let isFollowing = true;
  let isFitting = false;

  function fitFollowedPoints(): void {
    if (!isFollowing || followedPoints.length === 0) return;
    isFitting = true;
    map.invalidateSize({ pan: false }).fitBounds(L.latLngBounds(followedPoints), FIT_OPTIONS);
    isFitting = false;
    tileLayer.addTo(map);
  }

  function setFollowing(value: boolean): void {
    isFollowing = value;
    setVisible('recenter', !value);
    fitFollowedPoints();
  }

  map.on('dragstart zoomstart', () => isFitting || setFollowing(false));
  getElement('recenter').addEventListener('click', () => setFollowing(true));
  new ResizeObserver(fitFollowedPoints).observe(container);

  function drawRide(ride: LiveRide, geometry: { track: LatLon[]; route: LatLon[] }): void {
    const track = geometry.track.map(toLatLng);
    const route = geometry.route.map(toLatLng);
    const position =
      ride.lat === null || ride.lon === null ? null : toLatLng({ lat: ride.lat, lon: ride.lon });

    routeLine.invoke('setLatLngs', route);
    trackLine.invoke('setLatLngs', track);
    container.dataset.pointCount = String(track.length);
    if (track.length > 0) startDot.setLatLng(track[0]).addTo(map);
    if (position) {
      const fillColor = ride.alarm ? palette.alarm : palette.route;
      accuracyCircle
        .setLatLng(position)
        .setRadius(ride.acc ?? 0)
        .setStyle({ fillColor })
        .addTo(map);
      riderDot.setLatLng(position).setStyle({ fillColor }).addTo(map).bringToFront();
    }

    const riderPoints = position ? [position] : [];
    followedPoints = ride.alarm && position ? riderPoints : [...route, ...track, ...riderPoints];
    fitFollowedPoints();
  }

  return { drawRide };
}
