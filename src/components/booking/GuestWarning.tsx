import {useClient} from '../../hooks/clients/useClient';
import {IconLine} from '../common/IconLine';

type Props = {clientId: string | null};

/** The allergy or the like from her card. It is never cut short. */
export function GuestWarning({clientId}: Props) {
  return (
    <IconLine icon="alert" tone="danger" text={useClient(clientId)?.warning} />
  );
}
