/** @jsxImportSource preact */
import type {ComponentChildren} from 'preact';
import {Street} from './artwork';

export function Hero({children}: {children: ComponentChildren}) {
  return (
    <header class="hero">
      <Street />
      <div class="column">{children}</div>
    </header>
  );
}
