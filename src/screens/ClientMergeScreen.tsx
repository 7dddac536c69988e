import {Screen} from '../components/common/Screen';

export default function ClientMergeScreen() {
  return <Screen title="UNBUILT">{null}</Screen>;
}
