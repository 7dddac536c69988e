import {Screen} from '../components/common/Screen';

export default function MemberHoursScreen() {
  return <Screen title="UNBUILT">{null}</Screen>;
}
