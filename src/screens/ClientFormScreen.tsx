import {Screen} from '../components/common/Screen';

export default function ClientFormScreen() {
  return <Screen title="UNBUILT">{null}</Screen>;
}
