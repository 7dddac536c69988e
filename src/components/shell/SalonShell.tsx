import type {ReactNode} from 'react';
import {ScreenSlots} from '../common/Screen';
import {AccountControls} from './AccountControls';
import {OfflineBanner} from './OfflineBanner';

type Props = {children: ReactNode};

const slots = {banner: <OfflineBanner />, account: <AccountControls />};

/** Gives every screen of a salon the parts that they all share. */
export function SalonShell({children}: Props) {
  return <ScreenSlots value={slots}>{children}</ScreenSlots>;
}
