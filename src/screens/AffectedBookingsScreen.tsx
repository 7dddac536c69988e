import {Screen} from '../components/common/Screen';

export default function AffectedBookingsScreen() {
  return <Screen title="UNBUILT">{null}</Screen>;
}
