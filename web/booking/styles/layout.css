.column {
  position: relative;
  max-width: 1040px;
  margin: 0 auto;
  padding: 0 var(--gutter);
}

.narrow .column {
  max-width: 640px;
}

.hero {
  position: relative;
  padding: 28px 0 112px;
  background: linear-gradient(var(--sky-top), var(--sky-foot));
}

.hero .column {
  padding: 0 calc(var(--gutter) + var(--inset));
}

.street {
  position: absolute;
  bottom: -48px;
  width: 100%;
  height: 180px;
  -webkit-mask: linear-gradient(#000 65%, transparent);
  mask: linear-gradient(#000 65%, transparent);
}

.farHill {
  opacity: 0.4;
}

h1 {
  font-size: clamp(1.5rem, 8vw, 2.75rem);
}

.eyebrow {
  margin-bottom: 2px;
  color: inherit;
}

.facts {
  display: flex;
  flex-wrap: wrap;
  gap: 4px 16px;
  margin-top: 10px;
  font-size: 0.875rem;
  font-weight: 600;
}

.fact,
.brand,
.step-header,
.month,
.whose,
.pair,
footer {
  display: flex;
  align-items: center;
  gap: 8px;
}

.facts .fact {
  gap: 4px;
}

.sheets,
.stack,
.info {
  display: grid;
  gap: 16px;
}

.sheets {
  align-items: start;
  margin-top: -16px;
}

.card {
  padding: 20px var(--inset);
  border-radius: var(--radius-card);
  background: var(--card);
  box-shadow: var(--shadow-card);
}

.step-header {
  gap: 12px;
}

.step-header h2,
.month h3,
.whose b,
.pair > * {
  flex: 1;
}

.dots {
  display: flex;
  gap: 4px;
}

.dots i {
  width: 7px;
  height: 7px;
  border-radius: 4px;
  background: var(--fill);
}

.dots .now {
  width: 20px;
}

.dots .now ~ i {
  background: var(--border);
}

.bar {
  position: sticky;
  bottom: 12px;
  z-index: 2;
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 66px;
  margin: 0 -4px;
  padding: 6px 7px 6px 22px;
  border: 1px solid var(--line);
  border-radius: 33px;
  background: var(--card);
  /* The second shadow fades out the list that passes below. */
  box-shadow:
    var(--shadow-floating),
    0 12px 8px var(--card);
}

.bar .button {
  flex: none;
  gap: 2px;
  padding: 0 14px 0 22px;
  border-radius: 26px;
}

.totals {
  flex: 1;
  font-size: 0.875rem;
  line-height: 1.25;
}

.totals strong {
  font-size: 1.0625rem;
}

.totals small {
  overflow: hidden;
  white-space: nowrap;
  text-overflow: ellipsis;
}

.urging {
  border-color: var(--error);
  color: var(--error);
  font-weight: 700;
}

.info {
  gap: 20px;
  font-size: 0.875rem;
}

.info .link {
  justify-content: start;
  margin-bottom: -10px;
}

.hours div {
  display: flex;
  justify-content: space-between;
  margin: 0 -8px;
  padding: 4px 8px;
  border-radius: 8px;
}

.hours .now {
  background: var(--tint);
  color: var(--ink);
  font-weight: 700;
}

.rules {
  margin-bottom: 8px;
  white-space: pre-line;
}

footer {
  justify-content: center;
  gap: 16px;
  padding: 12px;
  color: var(--muted);
  font-size: 0.8125rem;
}

/* Past the first step the choices need the room. */
body:has(.later) .hero {
  --sky-foot: var(--page);

  padding: 18px 0 96px;
  margin-bottom: -80px;
}

body:has(.later) h1 {
  font-size: clamp(1.125rem, 2.4vw, 1.75rem);
}

body:has(.later) :is(.street, .eyebrow, .facts) {
  display: none;
}

@media (min-width: 900px) {
  .hero {
    padding-top: 48px;
  }

  body:has(.later) .hero {
    padding: 32px 0 240px;
    margin-bottom: -212px;
  }

  body > .sheets {
    grid-template-columns: 1fr 320px;
  }

  .card {
    padding: var(--inset);
  }
}
