import {ChooseFileStep} from '../components/transfer/ChooseFileStep';
import {PreviewStep} from '../components/transfer/PreviewStep';
import {ProgressStep} from '../components/transfer/ProgressStep';
import {useImportFile} from '../hooks/transfer/useImportFile';
import {useImportRun} from '../hooks/transfer/useImportRun';
import type {ScreenProps} from '../navigation/routes';

export default function ClientImportScreen({
  navigation,
}: ScreenProps<'ClientImport'>) {
  const reading = useImportFile();
  const run = useImportRun();
  const {file} = reading;
  const back = () => navigation.goBack();

  if (run.status !== 'idle') {
    return (
      <ProgressStep
        run={run}
        onBack={back}
        onOpenClients={() => navigation.popTo('Tabs', {screen: 'Clients'})}
        onAnother={() => {
          reading.forget();
          run.reset();
        }}
      />
    );
  }
  if (!file) return <ChooseFileStep reading={reading} onBack={back} />;
  return (
    <PreviewStep
      key={file.sheet}
      file={file}
      reading={reading}
      onImport={run.start}
      onBack={back}
    />
  );
}
