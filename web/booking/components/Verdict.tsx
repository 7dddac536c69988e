/** @jsxImportSource preact */
import type {ComponentChildren} from 'preact';
import {Icon, type IconName} from './Icon';

export type Look = {icon: IconName; tone: 'accent' | 'warning' | 'neutral'};

type Props = Look & {children: ComponentChildren};

/** An icon on a disc, above a heading and a sentence. */
export function Verdict({icon, tone, children}: Props) {
  return (
    <div class="verdict">
      <span class={`disc ${tone}`}>
        <Icon name={icon} />
      </span>
      {children}
    </div>
  );
}
