import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {IconName} from '../../types/icon';
import {Button} from '../common/Button';
import {Chip} from '../common/Chip';
import {Sheet} from '../common/Sheet';

type Props = {
  title: string;
  icon: IconName;
  value: string;
  children: (close: () => void) => ReactNode;
};

/** Shows one filter's value, and opens the sheet that changes it. */
export function FilterChip({title, icon, value, children}: Props) {
  const {t} = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <Chip
        icon={icon}
        label={value}
        aria-label={`${title}: ${value}`}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={title}
          onClose={close}
          footer={<Button label={t('done')} onPress={close} />}>
          {children(close)}
        </Sheet>
      )}
    </>
  );
}
