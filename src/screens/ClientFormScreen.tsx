import {StackActions} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {CardFields} from '../components/clients/CardFields';
import {CollisionSheet} from '../components/clients/CollisionSheet';
import {DuplicateNotice} from '../components/clients/DuplicateNotice';
import {MissingCard} from '../components/clients/MissingCard';
import {FormScreen} from '../components/common/FormScreen';
import {detailsFromSearch, detailsOf} from '../domain/clients/details';
import {useClient} from '../hooks/clients/useClient';
import {useClientForm} from '../hooks/clients/useClientForm';
import {useLikelyDuplicates} from '../hooks/clients/useClientSearch';
import {useLeaveGuard} from '../hooks/useLeaveGuard';
import type {ScreenProps} from '../navigation/routes';
import {cardParams} from '../utils/cardParams';
import {showSaved} from '../utils/toast';

export default function ClientFormScreen({
  navigation,
  route,
}: ScreenProps<'ClientForm'>) {
  const {t} = useTranslation('clients');
  const {clientId, searched = ''} = cardParams.parse(route.params);
  // As it was when the form opened: later changes must not touch what she types.
  const [client] = useState(useClient(clientId));

  const form = useClientForm({
    clientId,
    initial: client ? detailsOf(client) : detailsFromSearch(searched),
    onSaved(id) {
      showSaved();
      leave(
        client ? undefined : StackActions.replace('ClientCard', {clientId: id}),
      );
    },
  });
  const {id, control, formState, collision, submit} = form;
  const leave = useLeaveGuard(formState.isDirty);
  const [fullName, phone] = form.watch(['fullName', 'phone']);
  const duplicates = useLikelyDuplicates({id, fullName, phone});

  if (clientId !== undefined && !client) return <MissingCard />;
  return (
    <FormScreen title={t(client ? 'form.edit' : 'list.add')} form={form}>
      <CardFields
        control={control}
        isNew={!client}
        onSubmit={submit}
        notice={
          !client && (
            <DuplicateNotice
              duplicates={duplicates}
              onChoose={twinId =>
                navigation.navigate('ClientCard', {clientId: twinId})
              }
            />
          )
        }
      />
      {collision && (
        <CollisionSheet
          collision={collision}
          onChoose={chosen => form.settle(collision, chosen)}
          onClose={form.dismissCollision}
        />
      )}
    </FormScreen>
  );
}
