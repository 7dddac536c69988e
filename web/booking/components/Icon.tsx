/** @jsxImportSource preact */
const CIRCLE = 'M3 12a9 9 0 1 0 18 0 9 9 0 1 0-18 0';

const SHAPES = {
  left: 'M15 5l-7 7 7 7',
  right: 'M9 5l7 7-7 7',
  check: 'M5 13l5 4 9-10',
  cross: 'M6 6l12 12M18 6L6 18',
  clock: `${CIRCLE}M12 7v5l3 2`,
  info: `${CIRCLE}M12 11v5M12 8v0`,
  calendar: 'M4 6h16v14H4zM4 11h16M8 3v4M16 3v4',
  person: 'M8 8a4 4 0 1 0 8 0 4 4 0 1 0-8 0M5 21a7 6 0 0 1 14 0',
  phone: 'M4 4h5l1 5-2 1q2 4 6 6l1-2 5 1v5C11 20 4 13 4 4z',
  pin: 'M12 21q-7-6-7-11a7 7 0 0 1 14 0q0 5-7 11M10 10a2 2 0 1 0 4 0 2 2 0 1 0-4 0',
};

export type IconName = keyof typeof SHAPES;

export function Icon({name}: {name: IconName}) {
  return (
    <svg class="icon" viewBox="0 0 24 24" aria-hidden="true">
      <path d={SHAPES[name]} />
    </svg>
  );
}
