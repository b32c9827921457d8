/* The contents of the simulator's sidebars. */

.section {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
  padding: 16px 20px;
}

.section + .section {
  border-top: 1px solid var(--separator);
}

.section h2 {
  font-size: 15px;
  font-weight: 700;
}

.section strong {
  font-weight: 600;
}

.section input[type='range'] {
  width: 100%;
  height: 24px;
}

/* A labelled segmented control fits on one row. */
.section [role='radiogroup']:has(> span) {
  grid-template-columns: 1fr 176px;
  align-items: center;
}

.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  margin: 2px 0 4px;
}

.brand img {
  border-radius: 12px;
  background: var(--brand);
}

.brand h1 {
  font-size: 18px;
  letter-spacing: -0.3px;
}

.input {
  width: 100%;
  min-width: 0;
  height: 36px;
  padding: 0 10px;
  border-radius: 10px;
  background: var(--grouped);
  text-overflow: ellipsis;
}

select.input {
  border-right: 8px solid transparent;
  font-weight: 500;
}

.input::placeholder {
  color: var(--textSecondary);
}

.button-row {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
}

.play-button {
  flex: 0 0 88px;
  margin-right: 4px;
}

.text-button {
  padding: 0;
  color: var(--accent);
  font-size: 13px;
  font-weight: 600;
}

.slider-value,
.activity-entry time {
  font-variant-numeric: tabular-nums;
}

.notice,
.error,
.mail {
  padding: 10px 12px;
  border-radius: 10px;
  font-size: 13px;
  overflow-wrap: anywhere;
}

.notice {
  background: var(--amberSoft);
  color: var(--amberText);
}

.error {
  background: var(--redSoft);
  color: var(--redText);
}

.mail {
  background: var(--grouped);
}

.mail-text {
  margin-top: 8px;
  white-space: pre-wrap;
}

.list {
  display: grid;
  gap: 14px;
}

.car-map {
  position: relative;
  height: 220px;
  overflow: hidden;
  border-radius: 12px;
  box-shadow: 0 0 0 1px var(--separator);
}

.activity-entry {
  display: grid;
  grid-template-columns: 32px minmax(0, 1fr);
  gap: 10px;
  overflow-wrap: anywhere;
}

.activity-icon {
  display: grid;
  place-content: center;
  height: 32px;
  margin-top: 3px;
  border-radius: 50%;
  background: var(--grouped);
  color: var(--textSecondary);
}

[data-kind='speech'] .activity-icon {
  background: var(--accentFill);
  color: var(--white);
}

[data-kind='notification'] .activity-icon {
  background: var(--amberSoft);
  color: var(--amberText);
}

[data-kind='chime'] strong {
  text-transform: capitalize;
}
