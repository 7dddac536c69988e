import {Screen} from '../components/common/Screen';

export default function ServiceFormScreen() {
  return <Screen title="UNBUILT">{null}</Screen>;
}
