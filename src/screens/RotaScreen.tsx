import {Screen} from '../components/common/Screen';

export default function RotaScreen() {
  return <Screen title="UNBUILT">{null}</Screen>;
}
