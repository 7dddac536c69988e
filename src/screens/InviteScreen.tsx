import {Screen} from '../components/common/Screen';

export default function InviteScreen() {
  return <Screen title="UNBUILT">{null}</Screen>;
}
