import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {EmptyState} from './EmptyState';
import type {IconName} from './Icon';

type Props = {
  title?: string;
  hint?: string;
  icon?: IconName;
  onRetry: () => void;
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
        action={{label: t('retry'), icon: 'refresh', onPress: onRetry}}
      />
    </View>
  );
}
