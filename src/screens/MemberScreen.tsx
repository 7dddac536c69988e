import {Screen} from '../components/common/Screen';

export default function MemberScreen() {
  return <Screen title="UNBUILT">{null}</Screen>;
}
