/* The phone's system screens. */

.themed dialog,
.themed dialog:focus-visible {
  border: 0;
  outline: none;
}

.permission-prompt {
  width: 270px;
  padding: 0;
  border-radius: 14px;
  background: var(--floating);
  color: inherit;
  text-align: center;
}

.permission-prompt::backdrop {
  background: var(--scrim);
}

.permission-prompt h2 {
  padding: 20px 16px;
  font-size: 17px;
  font-weight: 600;
  line-height: 22px;
}

.permission-prompt button {
  width: 100%;
  height: 44px;
  border-top: 1px solid var(--separator);
  color: var(--accent);
  font-size: 17px;
}

.system-screen {
  display: flex;
  flex-direction: column;
  width: 100%;
  max-width: none;
  height: 100%;
  max-height: none;
  padding: calc(var(--inset-top) + 24px) calc(var(--inset-side) + 16px)
    calc(var(--inset-bottom) + 12px);
}

.system-screen > button {
  flex: none;
  margin-top: auto;
}

.other-app {
  gap: 20px;
  background: var(--page);
  color: inherit;
  font-size: 16px;
}

.other-app code {
  padding: 12px;
  border-radius: 12px;
  background: var(--grouped);
  font-size: 13px;
  overflow-wrap: anywhere;
}

.lock-screen {
  gap: 8px;
  background:
    radial-gradient(120% 45% at 50% 105%, #0761e0, transparent),
    linear-gradient(#060b18, #10234a);
  color: var(--white);
  color-scheme: dark;
}

.lock-screen header {
  margin-bottom: 4vh;
  font-size: 19px;
  font-weight: 500;
  text-align: center;
}

.lock-screen h1 {
  font-size: min(92px, 12vh);
  font-weight: 600;
  line-height: 1.1;
  letter-spacing: -0.03em;
}

.lock-card,
.lock-screen button {
  border-radius: 22px;
  background: #ffffff1f;
  font-size: 15px;
}

.lock-card {
  padding: 14px 16px;
}

.lock-card h2,
.lock-screen button {
  font-size: 15px;
  font-weight: 600;
}

.notification-actions {
  display: flex;
  gap: 8px;
}

.notification-actions button {
  flex: 1;
  height: 44px;
  margin-top: 12px;
}

.unlock-button {
  display: flex;
  align-items: center;
  align-self: center;
  gap: 8px;
  height: 44px;
  padding: 0 22px;
}

.widget {
  display: flex;
  align-items: center;
  gap: 14px;
  padding: 10px 16px 10px 10px;
  font-variant-numeric: tabular-nums;
}

.widget strong {
  display: block;
  font-size: 30px;
  line-height: 1.1;
}

.widget-speed {
  flex: 0 0 76px;
  padding: 10px 0;
  border-radius: 14px;
  background: var(--control);
  font-size: 12px;
  text-align: center;
}

.widget-speed[data-status='green'] {
  background: var(--green);
  color: var(--ink);
}

.widget-speed[data-status='amber'] {
  background: var(--amber);
  color: var(--ink);
}

.widget-speed[data-status='red'] {
  background: var(--red);
}

.widget-target {
  flex: 1;
}

.widget-limit {
  display: grid;
  flex: none;
  place-content: center;
  width: 54px;
  height: 54px;
  border: 5px solid var(--red);
  border-radius: 50%;
  background: var(--white);
  color: var(--ink);
  font-size: 18px;
  font-weight: 700;
  line-height: 0.9;
  text-align: center;
}
