import {useTranslation} from 'react-i18next';
import {RadioList} from '../common/RadioList';

const ROLES = ['staff', 'manager'] as const;

type Props = {
  value: (typeof ROLES)[number];
  onChange: (role: (typeof ROLES)[number]) => void;
  disabled?: boolean;
};

export function RoleChoice({value, onChange, disabled}: Props) {
  const {t} = useTranslation('team');
  return (
    <RadioList
      label={t('role.title')}
      options={ROLES.map(role => ({
        value: role,
        label: t(`roles.${role}`),
        hint: t(`role.${role}.hint`),
      }))}
      value={value}
      disabled={disabled}
      onChange={role => role !== value && onChange(role)}
    />
  );
}
