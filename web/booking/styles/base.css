* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
}

html {
  color-scheme: light dark;
  /* Keeps what has the focus clear of the floating bar. */
  scroll-padding: 48px 0 104px;
  -webkit-text-size-adjust: 100%;
  -webkit-tap-highlight-color: transparent;
}

body {
  --gutter: clamp(8px, 10vw - 26px, 24px);
  --inset: clamp(12px, 4.2vw, 28px);

  background: var(--page);
  color: var(--text);
  font:
    0.9375rem/1.4 -apple-system,
    BlinkMacSystemFont,
    'Segoe UI',
    Roboto,
    Arial,
    sans-serif;
  overflow-wrap: break-word;
  touch-action: manipulation;
}

h1,
h2,
strong,
time {
  font-weight: 800;
}

h1,
h2 {
  line-height: 1.15;
  letter-spacing: -0.02em;
}

h2 {
  font-size: 1.3125rem;
}

h3 {
  font-size: 1rem;
}

small {
  display: block;
  color: var(--muted);
  font-size: 0.8125rem;
  font-weight: 400;
}

button,
input,
fieldset,
legend {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}

button,
label {
  cursor: pointer;
}

legend,
.eyebrow,
.info h2 {
  margin-bottom: 8px;
  color: var(--muted);
  font-size: 0.75rem;
  font-weight: 700;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

:focus-visible,
.option :focus-visible + *,
:focus + .boxes .now {
  outline: 2px solid var(--fill);
  outline-offset: 2px;
}

h2:focus-visible {
  outline: 0;
}

.icon {
  flex: none;
  width: 1.3em;
  height: 1.3em;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.centred {
  text-align: center;
}

.unseen {
  position: absolute;
  opacity: 0;
}

@media (prefers-reduced-motion) {
  *,
  ::before,
  ::after {
    animation: none !important;
    transition: none !important;
    scroll-behavior: auto !important;
  }
}
