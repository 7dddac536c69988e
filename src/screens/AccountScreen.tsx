import {Screen} from '../components/common/Screen';

export default function AccountScreen() {
  return <Screen title="UNBUILT">{null}</Screen>;
}
