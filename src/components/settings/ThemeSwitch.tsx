import {useTranslation} from 'react-i18next';
import {themeChoice} from '../../domain/model/preferences';
import {useAction} from '../../hooks/useAction';
import {chooseTheme, usePreferenceStore} from '../../store/preferenceStore';
import {SegmentedControl} from '../common/SegmentedControl';

export function ThemeSwitch() {
  const {t} = useTranslation('settings', {keyPrefix: 'theme'});
  const theme = usePreferenceStore(state => state.theme);
  const choose = useAction(chooseTheme);
  return (
    <SegmentedControl
      label={t('title')}
      options={themeChoice.options.map(value => ({value, label: t(value)}))}
      value={theme}
      onChange={choose.run}
    />
  );
}
