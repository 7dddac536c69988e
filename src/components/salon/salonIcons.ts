import type {SalonType} from '../../domain/model/salon';
import type {IconName} from '../../types/icon';

export const SALON_ICONS: Record<SalonType, IconName> = {
  hair: 'content-cut',
  nails: 'hand-back-right-outline',
  beauty: 'face-woman-shimmer-outline',
  massage: 'spa-outline',
  salon: 'storefront-outline',
};
