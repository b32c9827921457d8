/* Controls that the simulator and the phone's system screens share. */

.themed {
  color: var(--text);
  font:
    14px/1.4 -apple-system,
    Inter,
    system-ui,
    sans-serif;
  accent-color: var(--accent);
}

:where(.themed *) {
  box-sizing: border-box;
}

:where(.themed :is(h1, h2, p, ol, ul, input)) {
  margin: 0;
  padding: 0;
  list-style: none;
}

:where(.themed :is(button, input, select)) {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}

:where(.themed button:enabled) {
  cursor: pointer;
}

:where(.themed button:enabled:active) {
  opacity: 0.7;
}

:where(.themed :disabled) {
  opacity: 0.45;
}

.themed :focus-visible,
.themed :is(.segments label, .button):has(:focus-visible) {
  outline: 2px solid var(--accent);
  outline-offset: 1px;
}

.icon {
  display: inline-block;
  flex: none;
  width: 1.2em;
  height: 1.2em;
  background: currentColor;
  mask-size: contain;
}

.field {
  display: grid;
  gap: 6px;
}

.field-row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}

.segments {
  display: flex;
  padding: 2px;
  border-radius: 10px;
  background: var(--grouped);
}

.segments label {
  position: relative;
  flex: auto;
  padding: 6px 4px;
  border-radius: 8px;
  color: var(--textSecondary);
  font-size: 13px;
  font-weight: 500;
  text-align: center;
  white-space: nowrap;
}

.segments label:has(:checked) {
  background: light-dark(var(--card), var(--control));
  box-shadow: 0 1px 3px var(--track);
  color: var(--text);
}

/* The input covers its label, which draws the control. */
.segments input,
.button input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}

.switch {
  flex: none;
  width: 42px;
  height: 26px;
  padding: 2px;
  border-radius: 13px;
  background: var(--control);
  cursor: pointer;
  appearance: none;
}

.switch::before {
  display: block;
  width: 22px;
  height: 22px;
  border-radius: 50%;
  background: var(--white);
  transition: translate 0.15s;
  content: '';
}

.switch:checked {
  background: var(--accentFill);
}

.switch:checked::before {
  translate: 16px;
}

.button {
  position: relative;
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-height: 36px;
  padding: 0 12px;
  border-radius: 10px;
  background: var(--accentSoft);
  color: var(--accent);
  font-size: 13px;
  font-weight: 600;
  white-space: nowrap;
}

.button.primary {
  background: var(--accentFill);
  color: var(--white);
}

.button.large {
  gap: 8px;
  min-height: 52px;
  border-radius: 14px;
  font-size: 17px;
}

.button.destructive {
  background: var(--redSoft);
  color: var(--redText);
}

.secondary {
  color: var(--textSecondary);
  font-size: 13px;
}
