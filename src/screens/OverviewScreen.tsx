import {Screen} from '../components/common/Screen';

export default function OverviewScreen() {
  return <Screen title="UNBUILT">{null}</Screen>;
}
