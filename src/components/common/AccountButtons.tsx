import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {radii} from '../../config/tokens';
import {Avatar} from './Avatar';
import {IconButton} from './IconButton';
import {Touchable} from './Touchable';

type Props = {
  name: string;
  colorIndex?: number;
  unread: number;
  onOpenInbox: () => void;
  onOpenAccount: () => void;
};

/** The bell and the avatar at the end of a tab's header. */
export function AccountButtons({
  name,
  colorIndex,
  unread,
  onOpenInbox,
  onOpenAccount,
}: Props) {
  const {t} = useTranslation();
  return (
    <>
      <IconButton
        icon="bell-outline"
        label={
          unread > 0 ? t('header.inboxUnread', {unread}) : t('header.inbox')
        }
        badge={unread}
        onPress={onOpenInbox}
      />
      <Touchable
        aria-label={t('header.account')}
        onPress={onOpenAccount}
        style={styles.account}>
        <Avatar name={name} colorIndex={colorIndex} size={32} />
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  account: {padding: 6, borderRadius: radii.pill},
});
