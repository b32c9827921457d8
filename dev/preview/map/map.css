/* The map fills its parent, and keeps its markers under the app's other views. */

.map {
  position: absolute;
  inset: 0;
  z-index: 0;
}

.map > div {
  height: 100%;
  overflow: clip;
}

.map canvas:focus:not(:focus-visible) {
  outline: none;
}

.map-marker {
  pointer-events: none;
  user-select: none;
}

.map-marker img {
  display: block;
  pointer-events: none;
}

.map-marker button {
  display: block;
  padding: 0;
  border: 0;
  border-radius: 50%;
  background: none;
  cursor: pointer;
  pointer-events: auto;
}

.map-credit {
  position: absolute;
  margin: 4px 8px;
  padding: 1px 5px;
  border-radius: 4px;
  background: light-dark(#ffffffd9, #1b222bd9);
  color: light-dark(#4a4d55, #c9d1de);
  font:
    10px/14px -apple-system,
    Inter,
    system-ui,
    sans-serif;
  pointer-events: none;
}
