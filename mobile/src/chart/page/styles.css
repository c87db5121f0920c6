@font-face {
  font-family: 'JetBrains Mono';
  src: url('@fontsource/jetbrains-mono/files/jetbrains-mono-latin-400-normal.woff2');
}

html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

body {
  font:
    11px/15px 'JetBrains Mono',
    monospace;
  font-variant-ligatures: none;
  /* Vertical drags scroll the screen around the chart; pans and pinches are the chart's. */
  touch-action: pan-y;
  user-select: none;
  -webkit-touch-callout: none;
  -webkit-tap-highlight-color: transparent;
}

.legend {
  position: absolute;
  inset: 0;
  z-index: 3;
  display: flex;
  flex-direction: column;
  gap: 1px;
  pointer-events: none;
}

.legend-pane {
  flex-basis: 0;
  min-height: 0;
}

.legend-row {
  display: flex;
  flex-wrap: wrap;
  column-gap: 4px;
  padding: 0 14px;
}

.legend-row:first-child {
  margin-top: 4px;
}

.legend-entry {
  padding: 0 2px;
  border-radius: 3px;
  white-space: nowrap;
}
