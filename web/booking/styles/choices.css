/* A real checkbox or radio button, unseen, over the mark that shows it. */
.option {
  position: relative;
  flex: none;
}

.option input {
  position: absolute;
  z-index: 1;
  width: 48px;
  height: 100%;
  opacity: 0;
}

.option :enabled {
  cursor: pointer;
}

:disabled + .day {
  cursor: default;
}

.option > span {
  border: 1px solid var(--border);
  border-radius: var(--radius-compact);
}

.option :checked + * {
  border-color: var(--fill);
  background: var(--wash);
  box-shadow: inset 0 0 0 1px var(--fill);
}

.services {
  display: grid;
  gap: 8px;
}

.service {
  display: grid;
  grid-template-columns: auto 1fr auto;
  align-items: center;
  gap: 0 12px;
  padding: 11px 14px;
}

.service b {
  grid-column: 2 / 4;
  font-size: 1rem;
  font-weight: 600;
}

.service strong {
  font-weight: 700;
}

.service::before,
.service::after {
  content: '';
  grid-area: 1 / 1 / 3;
}

.service::before {
  padding: 11px;
  border: 1.5px solid var(--control-border);
  border-radius: 8px;
}

:checked + .service::before {
  border-color: var(--fill);
  background: var(--fill);
}

:checked + .service::after {
  width: 5px;
  height: 11px;
  margin: -3px auto 0;
  border: solid var(--on-fill);
  border-width: 0 2px 2px 0;
  transform: rotate(45deg);
}

.avatar {
  flex: none;
  width: 36px;
  height: 36px;
  border-radius: 50%;
  font-size: 13px;
  font-weight: 700;
}

.strip {
  display: flex;
  gap: 6px;
  margin: 0 calc(-1 * var(--inset)) -4px;
  padding: 4px var(--inset);
  overflow-x: auto;
  scroll-padding: 48px;
  scroll-behavior: smooth;
  scrollbar-width: none;
}

.strip .button {
  flex: 0 0 6rem;
}

.option .member {
  display: flex;
  align-items: center;
  gap: 8px;
  max-width: 70vw;
  padding: 6px 16px 6px 6px;
  border-radius: 99px;
  font-size: 0.875rem;
  font-weight: 600;
  line-height: 1.2;
}

.month {
  margin-bottom: 4px;
}

.day {
  display: grid;
  width: 3.5rem;
  padding: 9px 0;
  color: var(--muted);
  font-size: 0.75rem;
  line-height: 1.3;
  text-align: center;
}

.day b {
  color: var(--text);
  font-size: 1.25rem;
}

.option :checked + .day,
.times [aria-current='true'] {
  --text: var(--on-fill);

  background: var(--fill);
  color: var(--on-fill);
}

.option :disabled + .day {
  border-color: transparent;
  background: var(--page);
}

:disabled + .day b {
  color: inherit;
  font-weight: 400;
  text-decoration: line-through;
}

.times {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(max(3.75rem, 21%), 1fr));
  gap: 8px;
}

.times > * {
  min-height: 46px;
  border: 1px solid var(--line);
  border-radius: var(--radius-input);
  background: var(--wash);
  color: var(--ink);
  font-weight: 700;
}

[aria-busy='true'] [aria-current='false'] {
  opacity: 0.4;
}

@media (hover: hover) {
  .times > :hover,
  .option :enabled:hover + * {
    border-color: var(--fill);
  }

  .button:hover,
  .round:hover {
    filter: brightness(0.95);
  }
}

@media (min-width: 600px) {
  .members {
    flex-wrap: wrap;
  }

  .times {
    grid-template-columns: repeat(auto-fill, minmax(4.25rem, 1fr));
  }

  .service b {
    grid-column: 2;
  }

  .service strong {
    grid-area: 1 / 3 / 3;
  }
}

@media (forced-colors: active) {
  .option :checked + * {
    outline: 3px solid;
  }
}
