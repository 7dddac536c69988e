import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {IconName} from '../../types/icon';
import {EmptyState} from './EmptyState';

type Props = {
  title?: string;
  hint?: string;
  icon?: IconName;
  /** Absent where trying again cannot help, as offline. */
  onRetry?: () => void;
};

export function ErrorState({
  title,
  hint,
  icon = 'cloud-alert-outline',
  onRetry,
}: Props) {
  const {t} = useTranslation();
  return (
    <View role="alert">
      <EmptyState
        icon={icon}
        tone="warning"
        title={title ?? t('failed.title')}
        hint={hint ?? t('failed.hint')}
        action={
          onRetry && {label: t('retry'), icon: 'refresh', onPress: onRetry}
        }
      />
    </View>
  );
}
