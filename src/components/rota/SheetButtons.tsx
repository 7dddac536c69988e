import {useTranslation} from 'react-i18next';
import {Button} from '../common/Button';
import {Row} from '../common/Row';

type Props = {
  isSaving: boolean;
  onSave: () => void;
  /** Left out while there is nothing saved to delete. */
  deletion?: {run: () => void; isBusy: boolean; label?: string};
};

export function SheetButtons({isSaving, onSave, deletion}: Props) {
  const {t} = useTranslation();
  return (
    <Row>
      {deletion && (
        <Button
          variant="secondary"
          tone="danger"
          label={deletion.label ?? t('delete')}
          loading={deletion.isBusy}
          disabled={isSaving}
          onPress={deletion.run}
        />
      )}
      <Button
        grow
        label={t('save')}
        loading={isSaving}
        disabled={deletion?.isBusy}
        onPress={onSave}
      />
    </Row>
  );
}
