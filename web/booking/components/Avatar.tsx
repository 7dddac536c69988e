/** @jsxImportSource preact */
import type {MenuMember} from '../../../src/domain/guest/menu';
import {initialsOf} from '../../../src/domain/initials';
import {Icon} from './Icon';

export function Avatar({member}: {member?: MenuMember}) {
  return (
    <span
      class={member ? `avatar hue${member.color}` : 'avatar neutral'}
      aria-hidden="true">
      {member ? initialsOf(member.name).join('') : <Icon name="person" />}
    </span>
  );
}
