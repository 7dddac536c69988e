import type {Staff} from '../../domain/model/staff';
import {Avatar} from '../common/Avatar';
import type {Choice} from '../common/RadioList';

export const memberChoices = (members: readonly Staff[]): Choice<string>[] =>
  members.map(({id, name, color}) => ({
    value: id,
    label: name,
    leading: <Avatar name={name} colorIndex={color} size={32} />,
  }));
