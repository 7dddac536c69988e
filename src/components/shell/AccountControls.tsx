import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {radii} from '../../config/tokens';
import {useInbox} from '../../hooks/messages/useInbox';
import {useMe} from '../../hooks/team/useTeam';
import {AccountMenuSheet} from '../account/AccountMenuSheet';
import {Avatar} from '../common/Avatar';
import {IconButton} from '../common/IconButton';
import {Touchable} from '../common/Touchable';

/** The bell and the avatar at the end of a tab's header. */
export function AccountControls() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const me = useMe();
  const unread = useInbox().unread.length;
  const [isMenuOpen, setMenuOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="bell-outline"
        label={
          unread > 0 ? t('header.inboxUnread', {unread}) : t('header.inbox')
        }
        badge={unread}
        onPress={() => navigation.navigate('Inbox')}
      />
      <Touchable
        aria-label={t('header.account')}
        onPress={() => setMenuOpen(true)}
        style={styles.account}>
        <Avatar name={me.name} colorIndex={me.color} size={32} />
      </Touchable>
      {isMenuOpen && <AccountMenuSheet onClose={() => setMenuOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  account: {padding: 6, borderRadius: radii.pill},
});
