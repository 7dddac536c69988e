import {Screen} from '../components/common/Screen';

export default function SalonProfileScreen() {
  return <Screen title="UNBUILT">{null}</Screen>;
}
