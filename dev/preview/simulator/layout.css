/* The simulator's three columns, and the phone in the middle one. */

body {
  margin: 0;
}

.simulator {
  display: grid;
  grid-template: minmax(0, 1fr) / 360px minmax(0, 1fr) 340px;
  height: 100dvh;
  background: light-dark(#e9ebf1, #0e0e10);
}

.sidebar {
  overflow-y: auto;
  background: var(--page);
  box-shadow: 0 0 0 1px var(--separator);
  scrollbar-width: thin;
}

.stage {
  position: relative;
  display: grid;
  grid-template-rows: minmax(0, 1fr) 56px;
  gap: 12px;
  padding: 16px 16px 12px;
}

@media (max-width: 1079px) {
  .simulator {
    grid-template: minmax(0, 3fr) minmax(0, 2fr) / 360px minmax(0, 1fr);
  }

  .stage {
    grid-row: span 2;
  }
}

@media (max-width: 739px) {
  .simulator {
    grid-template: auto 100dvh auto / minmax(0, 1fr);
    height: auto;
  }

  .stage {
    grid-row: auto;
  }
}

.phone-area {
  position: relative;
}

/* The two inner shadows are the bezel, 12px in all. */
.phone-frame {
  position: absolute;
  top: 50%;
  left: 50%;
  border-radius: 48px;
  background: var(--ink);
  box-shadow:
    0 0 0 10px var(--ink),
    0 0 0 12px #55565c,
    0 24px 60px 12px var(--track);
}

.phone-frame > * {
  position: absolute;
  width: 100%;
  height: 100%;
  border: 0;
  border-radius: inherit;
}

.phone-frame iframe {
  background: var(--page);
}

.phone-loading {
  align-content: center;
  color: var(--textSecondary);
  font-size: 17px;
  text-align: center;
}

.system-bars {
  display: grid;
  align-content: space-between;
  outline: 2px solid var(--ink);
  outline-offset: -1px;
  color: var(--text);
  pointer-events: none;
}

.status-bar {
  display: grid;
  grid-template-columns: 1fr 112px 1fr;
  height: 42px;
  padding: 10px 8px 0;
  font-size: 16px;
  font-weight: 600;
}

[data-is-landscape='true'] .status-bar {
  visibility: hidden;
}

.status-bar > span {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
}

.camera-cutout {
  border-radius: 16px;
  background: var(--black);
}

.home-indicator {
  width: 134px;
  height: 5px;
  margin: 0 auto 8px;
  border-radius: 3px;
  background: currentColor;
}

.phone-toolbar {
  position: relative;
  display: flex;
  justify-self: center;
  padding: 4px;
  border-radius: 16px;
  background: var(--floating);
  box-shadow: 0 1px 4px var(--track);
}

.phone-toolbar button {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 3px;
  min-width: 62px;
  border-radius: 12px;
  font-size: 11px;
  font-weight: 500;
}

.phone-toolbar button:hover {
  background: light-dark(var(--grouped), var(--card));
}

.phone-toolbar .icon {
  font-size: 15px;
}

.speech-caption {
  position: absolute;
  top: 22px;
  right: 16px;
  left: 16px;
  display: flex;
  align-items: center;
  gap: 8px;
  width: fit-content;
  margin: auto;
  padding: 11px 20px;
  border-radius: 24px;
  background: var(--accentFill);
  box-shadow: 0 6px 20px var(--track);
  color: var(--white);
  font-size: 17px;
  font-weight: 600;
  pointer-events: none;
}
