import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from './Button';
import {Row} from './Row';
import {Sheet} from './Sheet';
import {SubmitButton, type SubmitLook, type Submittable} from './SubmitButton';

type Props = {
  title: string;
  subtitle?: string;
  form: Submittable;
  button?: SubmitLook;
  /** Left out while there is nothing saved to delete. */
  deletion?: {run: () => void; isBusy: boolean; label?: string};
  onClose: () => void;
  children: ReactNode;
};

export function FormSheet({form, button, deletion, ...sheet}: Props) {
  const {t} = useTranslation();
  const {isDirty, isSubmitting} = form.formState;
  return (
    <Sheet
      {...sheet}
      dirty={isDirty}
      footer={
        <Row>
          {deletion && (
            <Button
              variant="secondary"
              tone="danger"
              label={deletion.label ?? t('delete')}
              loading={deletion.isBusy}
              disabled={isSubmitting}
              onPress={deletion.run}
            />
          )}
          <SubmitButton
            grow
            form={form}
            disabled={deletion?.isBusy}
            {...button}
          />
        </Row>
      }
    />
  );
}
