import {Screen} from '../components/common/Screen';

export default function MessagesScreen() {
  return <Screen title="UNBUILT">{null}</Screen>;
}
