import type {ToneName} from '../../config/tokens';
import type {BookingStatus} from '../../domain/model/booking';
import {i18n} from '../../i18n';
import type {IconName} from '../../types/icon';

const LOOKS: Record<BookingStatus, {tone: ToneName; icon: IconName}> = {
  pending: {tone: 'warning', icon: 'bell-ring-outline'},
  confirmed: {tone: 'info', icon: 'calendar-check-outline'},
  arrived: {tone: 'accent', icon: 'account-check-outline'},
  in_progress: {tone: 'violet', icon: 'progress-clock'},
  done: {tone: 'neutral', icon: 'check-all'},
  no_show: {tone: 'danger', icon: 'account-off-outline'},
  cancelled: {tone: 'danger', icon: 'calendar-remove-outline'},
  declined: {tone: 'danger', icon: 'cancel'},
};

/** A status as every screen shows it. It fits a `Tag` as it is. */
export const statusLook = (status: BookingStatus) => ({
  ...LOOKS[status],
  label: i18n.t(`booking:status.${status}`),
});
