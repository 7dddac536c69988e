import {Screen} from '../components/common/Screen';

export default function MemberServicesScreen() {
  return <Screen title="UNBUILT">{null}</Screen>;
}
