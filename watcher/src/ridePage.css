.ride-page {
  display: grid;
  grid-template: auto minmax(max(40dvh, 260px), 1fr) auto / minmax(0, 1fr);
  min-height: 100dvh;
}
.message-page .map-frame,
.message-page .details {
  display: none;
}
.status,
.details {
  z-index: 1;
  display: grid;
  align-content: start;
  background: var(--background);
}
.status {
  gap: 4px;
  padding: max(16px, env(safe-area-inset-top)) 20px 20px;
  border-radius: 0 0 24px 24px;
}
.brand-row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  margin-bottom: 8px;
}
.badge {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 4px 12px;
  border: 1px solid var(--border);
  border-radius: 999px;
  background: var(--card);
  font-size: 0.875rem;
  font-weight: 800;
}
.badge::before {
  width: 8px;
  height: 8px;
  border-radius: 50%;
  background: var(--dotColor, var(--textMuted));
  content: '';
}
[data-tone='live'] {
  --dotColor: var(--accent);
}
[data-tone='caution'] {
  --dotColor: var(--caution);
}
[data-tone='caution'] h1 {
  color: var(--caution);
}
[data-tone='alarm'] {
  --dotColor: var(--textPrimary);
}
[data-tone='alarm'] .status {
  background: var(--alarm);
}
[data-tone='alarm'] .status :is(p, .brand) {
  color: var(--textPrimary);
}
.status:has(.connection:not([hidden])) {
  --dotColor: var(--textMuted);
}
.connection {
  margin-top: 8px;
  padding: 12px;
  border-radius: 12px;
  background: var(--raised);
  color: var(--textPrimary);
  font-size: 0.875rem;
}

.map-frame {
  position: relative;
  z-index: 0;
  margin-block: -24px;
}
#map {
  position: absolute;
  inset: 0;
  z-index: 0;
  background:
    linear-gradient(var(--mapGrid) 1px, transparent 0) 0 0 / 32px 32px,
    linear-gradient(90deg, var(--mapGrid) 1px, var(--mapLand) 0) 0 0 / 32px 32px;
  font: inherit;
}
#map .leaflet-top {
  top: 24px;
}
#map .leaflet-bottom {
  bottom: 32px;
  right: 8px;
}
#map .leaflet-control-attribution {
  border-radius: 999px;
  color: var(--mapText);
  font-size: 0.75rem;
}
#map .leaflet-tooltip {
  padding: 2px 10px;
  border: 0;
  border-radius: 999px;
  background: var(--background);
  color: var(--textPrimary);
  font-size: 0.75rem;
  font-weight: 800;
}
#map .leaflet-tooltip::before {
  border-top-color: var(--background);
}
#recenter {
  position: absolute;
  top: 36px;
  right: 12px;
}

.details {
  gap: 16px;
  padding: 20px 16px max(20px, env(safe-area-inset-bottom));
  border-radius: 24px 24px 0 0;
}
.help {
  display: grid;
  gap: 12px;
}
#acknowledgement {
  color: var(--accent);
  font-weight: 800;
  text-align: center;
}
.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.actions .button {
  flex: 1 1 auto;
}
.card {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
}
.card .actions {
  margin-top: 12px;
}
.note {
  display: flex;
  align-items: center;
  gap: 12px;
  color: var(--accent);
  font-size: 0.875rem;
}
.overline {
  color: var(--textSecondary);
  font-size: 0.75rem;
  font-weight: 800;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}
.coordinates,
dd {
  color: var(--textPrimary);
  font-size: 1.625rem;
  font-weight: 800;
  font-variant-numeric: tabular-nums;
}
.figures {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 8px 16px;
  padding-inline: 4px;
}
.figures > div {
  display: flex;
  flex-direction: column-reverse;
}
.figures small {
  margin-left: 4px;
  color: var(--textSecondary);
  font-size: 0.875rem;
}
.footnote {
  font-size: 0.875rem;
  text-align: center;
}

@media (min-width: 800px) {
  .ride-page {
    grid-template: auto minmax(0, 1fr) / 26rem minmax(0, 1fr);
    height: 100dvh;
  }
  .status {
    padding: 24px;
    border-radius: 0;
  }
  .details {
    padding: 24px;
    overflow-y: auto;
    border-radius: 0;
  }
  .map-frame {
    grid-area: 1 / 2 / 3;
    margin: 0;
  }
  #map .leaflet-top {
    top: 0;
  }
  #map .leaflet-bottom {
    bottom: 8px;
  }
  #recenter {
    top: 12px;
  }
}
