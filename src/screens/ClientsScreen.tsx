import {Screen} from '../components/common/Screen';

export default function ClientsScreen() {
  return <Screen title="UNBUILT">{null}</Screen>;
}
