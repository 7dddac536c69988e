/** @jsxImportSource preact */
import type {ComponentChildren, RefObject} from 'preact';
import {useLayoutEffect, useRef} from 'preact/hooks';

type Props = {
  kind: 'members' | 'days';
  label: string;
  chosen?: string;
  scroller?: RefObject<HTMLDivElement>;
  children: ComponentChildren;
};

/** A row of radio buttons that scrolls sideways to keep its choice in view. */
export function Strip({kind, label, chosen, scroller, children}: Props) {
  const own = useRef<HTMLDivElement>(null);
  const strip = scroller ?? own;
  useLayoutEffect(() => {
    strip.current
      ?.querySelector(':checked')
      ?.parentElement?.scrollIntoView({block: 'nearest', inline: 'nearest'});
  }, [strip, chosen]);
  return (
    <div
      class={`strip ${kind}`}
      role="radiogroup"
      aria-label={label}
      ref={strip}>
      {children}
    </div>
  );
}
