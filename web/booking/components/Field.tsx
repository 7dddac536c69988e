/** @jsxImportSource preact */
import type {ComponentChildren, InputHTMLAttributes} from 'preact';
import {useLayoutEffect, useRef} from 'preact/hooks';
import type {Failure} from '../api';
import {usePage} from '../hooks/usePage';
import {failureText} from '../wording';

type Props = InputHTMLAttributes & {
  /** The name by which the server points at the field. */
  id: string;
  label: string;
  hint?: string;
  failure?: Failure;
  takesFocus?: boolean;
  onText: (text: string) => void;
  /** Drawn with the input, in its box. */
  children?: ComponentChildren;
};

export function Field(props: Props) {
  const {label, hint, failure, takesFocus, onText, children, ...rest} = props;
  const {texts} = usePage();
  const input = useRef<HTMLInputElement>(null);
  const own = failure?.field === props.id ? failure : undefined;
  const noteId = `${props.id}-note`;

  useLayoutEffect(() => {
    if (takesFocus || own) input.current?.focus();
  }, [takesFocus, own]);

  return (
    <div class="field">
      <label for={props.id}>{label}</label>
      <div>
        <input
          {...rest}
          ref={input}
          aria-invalid={own !== undefined}
          aria-describedby={noteId}
          onInput={event => onText(event.currentTarget.value)}
        />
        {children}
      </div>
      <small id={noteId} class={own && 'danger'} aria-live="polite">
        {own ? failureText(texts, own) : hint}
      </small>
    </div>
  );
}
