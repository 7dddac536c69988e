import {Screen} from '../components/common/Screen';

export default function DataExportScreen() {
  return <Screen title="UNBUILT">{null}</Screen>;
}
