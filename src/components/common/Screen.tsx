import type {HeaderProps} from './Header';
import {type BodyProps, ScreenBody} from './ScreenBody';
import {ScreenFrame} from './ScreenFrame';

type Props = HeaderProps & BodyProps;

export function Screen({title, subtitle, onBack, actions, ...body}: Props) {
  return (
    <ScreenFrame {...{title, subtitle, onBack, actions}}>
      <ScreenBody {...body} />
    </ScreenFrame>
  );
}
