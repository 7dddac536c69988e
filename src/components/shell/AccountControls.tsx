import {useNavigation} from '@react-navigation/native';
import {useMe} from '../../hooks/useTeam';
import {useSalonStore} from '../../store/salonStore';
import {AccountButtons} from '../common/AccountButtons';

export function AccountControls() {
  const navigation = useNavigation();
  const me = useMe();
  const unread = useSalonStore(
    ({inbox}) => [...inbox.values()].filter(item => !item.read).length,
  );
  return (
    <AccountButtons
      name={me.name}
      colorIndex={me.color}
      unread={unread}
      onOpenInbox={() => navigation.navigate('Inbox')}
      onOpenAccount={() => navigation.navigate('Account')}
    />
  );
}
