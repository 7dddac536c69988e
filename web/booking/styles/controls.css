.button,
.link,
.round,
.avatar,
.disc,
.boxes b {
  display: flex;
  align-items: center;
  justify-content: center;
}

.button {
  gap: 8px;
  min-height: 52px;
  padding: 6px 16px;
  border-radius: var(--radius-input);
  background: var(--fill);
  color: var(--on-fill);
  font-weight: 700;
  text-align: center;
  text-decoration: none;
}

.soft,
.avatar,
.disc,
.notice {
  background: var(--tint);
  color: var(--ink);
}

.button[aria-busy='true']::before {
  content: '';
  padding: 7px;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
  animation: spin 0.8s linear infinite;
}

@keyframes spin {
  to {
    transform: rotate(1turn);
  }
}

.link {
  min-height: 44px;
  color: var(--ink);
  font-weight: 600;
  text-decoration: underline;
  text-underline-offset: 3px;
}

.round {
  flex: none;
  width: 44px;
  height: 44px;
  border-radius: 50%;
  background: var(--page);
}

button,
.button,
.option > span {
  transition:
    transform 0.12s,
    background 0.12s;
}

button:active,
a:active,
.option :enabled:active + * {
  transform: scale(0.97);
}

.field {
  display: grid;
  gap: 6px;
}

.field label {
  font-size: 0.875rem;
  font-weight: 600;
}

.field div {
  position: relative;
}

.field input,
.boxes b {
  width: 100%;
  height: 52px;
  border: 1px solid var(--control-border);
  border-radius: var(--radius-input);
}

.field input {
  padding: 0 14px;
  /* Any smaller, and iPhones zoom in on the field. */
  font-size: 1rem;
  outline-offset: -1px;
}

::placeholder {
  color: var(--placeholder);
}

.field [aria-invalid='true'],
[aria-invalid='true'] + .boxes b {
  --fill: var(--error);

  border-color: var(--error);
}

.field small:empty {
  position: absolute;
}

small.danger {
  color: var(--ink);
  font-weight: 600;
}

/* One real input lies over the boxes, so that paste and autofill work. */
#code {
  position: absolute;
  z-index: 1;
  border: 0;
  outline: 0;
  /* Keeps the colour of autofill off the boxes. */
  background-clip: text;
  caret-color: transparent;
  color: transparent;
}

.boxes {
  display: flex;
  gap: 8px;
  max-width: 360px;
  font-size: 1.5rem;
}

:focus + .boxes .now {
  outline-offset: -1px;
}

.tick {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  font-size: 0.875rem;
}

.tick input {
  flex: none;
  width: 22px;
  height: 22px;
  accent-color: var(--fill);
}
