import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useInbox} from '../../hooks/useInbox';
import {useMe} from '../../hooks/useTeam';
import {AccountMenuSheet} from '../account/AccountMenuSheet';
import {AccountButtons} from '../common/AccountButtons';

export function AccountControls() {
  const navigation = useNavigation();
  const me = useMe();
  const {unread} = useInbox();
  const [isMenuOpen, setMenuOpen] = useState(false);
  return (
    <>
      <AccountButtons
        name={me.name}
        colorIndex={me.color}
        unread={unread.length}
        onOpenInbox={() => navigation.navigate('Inbox')}
        onOpenAccount={() => setMenuOpen(true)}
      />
      {isMenuOpen && <AccountMenuSheet onClose={() => setMenuOpen(false)} />}
    </>
  );
}
