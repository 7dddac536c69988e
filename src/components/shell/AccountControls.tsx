import {useNavigation} from '@react-navigation/native';
import {useInbox} from '../../hooks/useInbox';
import {useMe} from '../../hooks/useTeam';
import {AccountButtons} from '../common/AccountButtons';

export function AccountControls() {
  const navigation = useNavigation();
  const me = useMe();
  const {unread} = useInbox();
  return (
    <AccountButtons
      name={me.name}
      colorIndex={me.color}
      unread={unread.length}
      onOpenInbox={() => navigation.navigate('Inbox')}
      onOpenAccount={() => navigation.navigate('Account')}
    />
  );
}
