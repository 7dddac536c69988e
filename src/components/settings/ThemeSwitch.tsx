import {useTranslation} from 'react-i18next';
import {themeChoice} from '../../domain/model/preferences';
import {chooseTheme, usePreferenceStore} from '../../store/preferenceStore';
import {showFailure} from '../../utils/toast';
import {SegmentedControl} from '../common/SegmentedControl';

export function ThemeSwitch() {
  const {t} = useTranslation('settings', {keyPrefix: 'theme'});
  const theme = usePreferenceStore(state => state.theme);

  return (
    <SegmentedControl
      label={t('title')}
      options={themeChoice.options.map(value => ({value, label: t(value)}))}
      value={theme}
      onChange={choice => void chooseTheme(choice).catch(showFailure)}
    />
  );
}
