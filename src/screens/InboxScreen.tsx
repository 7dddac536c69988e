import {Screen} from '../components/common/Screen';

export default function InboxScreen() {
  return <Screen title="UNBUILT">{null}</Screen>;
}
