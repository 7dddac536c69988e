import type {ReactNode} from 'react';
import {usePushRegistration} from '../../hooks/messages/usePushRegistration';
import {ScreenSlots} from '../common/ScreenFrame';
import {AccountControls} from './AccountControls';
import {OfflineBanner} from './OfflineBanner';

type Props = {children: ReactNode};

const slots = {banner: <OfflineBanner />, account: <AccountControls />};

/** Gives every screen of a salon the parts that they all share. */
export function SalonShell({children}: Props) {
  usePushRegistration();
  return <ScreenSlots value={slots}>{children}</ScreenSlots>;
}
