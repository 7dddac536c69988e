import {Screen} from '../components/common/Screen';

export default function ClientCardScreen() {
  return <Screen title="UNBUILT">{null}</Screen>;
}
