/** @jsxImportSource preact */
import {useLayoutEffect, useRef} from 'preact/hooks';

/** Set once a title has gone, after which a new one is a change of step. */
let hasMoved = false;

/** Takes the focus that the last step's buttons took away with them. */
export function StepTitle({children}: {children: string}) {
  const title = useRef<HTMLHeadingElement>(null);
  useLayoutEffect(() => {
    if (hasMoved) {
      title.current?.focus();
      scrollTo(0, 0);
    }
    return () => void (hasMoved = true);
  }, []);
  return (
    <h2 ref={title} tabIndex={-1}>
      {children}
    </h2>
  );
}
