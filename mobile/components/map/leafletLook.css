/* Colours come from the app's tokens, which LeafletMap sets as variables. */
.map-host,
.map-host .leaflet-container {
  position: absolute;
  inset: 0;
  z-index: 0;
  background: var(--ground);
  font-family: -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
  --lift: 0 2px 6px color-mix(in srgb, var(--text) 22%, transparent);
}

.map-host .map-ground .leaflet-tile {
  background-image:
    linear-gradient(var(--brand) 1px, transparent 1px),
    linear-gradient(90deg, var(--brand) 1px, transparent 1px);
  background-size: 32px 32px;
}

.map-host .map-ground {
  opacity: 0.08 !important;
}

.map-host .map-circle {
  fill: var(--brand);
  fill-opacity: 0.1;
  stroke: var(--brand);
  stroke-opacity: 0.6;
  stroke-width: 1.5;
}

.map-host .map-marker > div {
  position: absolute;
  transform: translate(-50%, -50%);
}

.map-dot,
.map-handle {
  display: block;
  box-sizing: border-box;
  width: 18px;
  height: 18px;
  border: 3px solid var(--card);
  border-radius: 50%;
  background: var(--brand);
  box-shadow: var(--lift);
}

.map-handle {
  width: 30px;
  height: 30px;
  margin: 7px;
  border-width: 5px;
}

.map-pin {
  min-width: 44px;
  min-height: 44px;
  padding: 0;
  border: 0;
  border-radius: 22px;
  background: none;
  font: inherit;
  cursor: pointer;
}

.map-pin:active {
  transform: scale(0.96);
}

.map-price {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 4px;
  padding: 6px 10px;
  border-radius: 999px;
  background: var(--card);
  color: var(--text);
  box-shadow: var(--lift);
  font-size: 0.8125rem;
  font-weight: 700;
  line-height: 1.4;
  white-space: nowrap;
}

.map-pin[aria-pressed='true'] .map-price {
  background: var(--brand);
  color: var(--card);
}

.map-badge {
  margin-right: -4px;
  padding: 1px 6px;
  border-radius: 999px;
  background: var(--tint);
  color: var(--dark);
  font-size: 0.6875rem;
}

.map-host .leaflet-container .leaflet-control-zoom {
  margin: 32px 8px 0 0;
  overflow: hidden;
  border: 0;
  border-radius: 22px;
  box-shadow: var(--lift);
}

.map-host .leaflet-container .leaflet-control-zoom a {
  width: 44px;
  height: 44px;
  border-color: var(--ground);
  color: var(--dark);
  font-family: inherit;
  font-weight: 400;
  line-height: 44px;
}

.map-host .leaflet-container .leaflet-control-zoom .leaflet-disabled {
  opacity: 0.5;
}
