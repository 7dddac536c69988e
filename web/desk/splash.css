#splash {
  position: fixed;
  inset: 0;
  display: grid;
  place-items: center;
  background: Canvas;
  color-scheme: light dark;
}
