import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {BookAgainBar} from '../components/clients/BookAgainBar';
import {CardMenuSheet} from '../components/clients/CardMenuSheet';
import {CardNotes, LastFormula} from '../components/clients/CardNotes';
import {MissingCard} from '../components/clients/MissingCard';
import {ProfileCard} from '../components/clients/ProfileCard';
import {VisitRecord} from '../components/clients/VisitRecord';
import {IconButton} from '../components/common/IconButton';
import {Screen} from '../components/common/Screen';
import {SettingsRow} from '../components/common/SettingsRow';
import {spacing} from '../config/tokens';
import type {Client} from '../domain/model/client';
import {useClient} from '../hooks/clients/useClient';
import {useClientHistory} from '../hooks/clients/useClientHistory';
import {useCan} from '../hooks/team/useTeam';
import {useLayout} from '../hooks/useLayout';
import type {ScreenProps} from '../navigation/routes';
import {cardParams} from '../utils/cardParams';

type Props = ScreenProps<'ClientCard'>;

function OpenCard({
  client,
  navigation,
}: Pick<Props, 'navigation'> & {client: Client}) {
  const {t} = useTranslation(['clients', 'common']);
  const {isDesk} = useLayout();
  const canManage = useCan('manageClients');
  const history = useClientHistory(client);
  const [isMenuOpen, setMenuOpen] = useState(false);
  const hasNotes = !!(client.warning || client.preferences || client.notes);
  const edit = () => navigation.navigate('ClientForm', {clientId: client.id});

  return (
    <Screen
      width="wide"
      title={t('card.title')}
      onBack={navigation.goBack}
      actions={
        <>
          <IconButton
            icon="pencil-outline"
            label={t('common:edit')}
            onPress={edit}
          />
          {canManage && (
            <IconButton
              icon="dots-vertical"
              label={t('card.more')}
              onPress={() => setMenuOpen(true)}
            />
          )}
        </>
      }
      footer={
        <BookAgainBar
          client={client}
          lastTreatment={history.bookings.find(({status}) => status === 'done')}
        />
      }>
      <View style={[styles.stack, isDesk && styles.sideBySide]}>
        <View style={[styles.stack, isDesk && styles.narrow]}>
          <ProfileCard client={client} onEdit={edit} />
          {hasNotes ? (
            <CardNotes client={client} />
          ) : (
            <SettingsRow
              icon="note-edit-outline"
              title={t('card.addNotes')}
              hint={t('card.addNotesHint')}
              onPress={edit}
            />
          )}
          {!isDesk && <LastFormula bookings={history.bookings} />}
        </View>
        <View style={[styles.stack, isDesk && styles.wide]}>
          <VisitRecord client={client} history={history} />
        </View>
      </View>
      {isMenuOpen && (
        <CardMenuSheet client={client} onClose={() => setMenuOpen(false)} />
      )}
    </Screen>
  );
}

export default function ClientCardScreen({navigation, route}: Props) {
  const client = useClient(cardParams.parse(route.params).clientId);
  return client ? (
    <OpenCard key={client.id} client={client} navigation={navigation} />
  ) : (
    <MissingCard />
  );
}

const styles = StyleSheet.create({
  stack: {gap: spacing.md},
  sideBySide: {flexDirection: 'row', gap: spacing.xl},
  narrow: {flex: 2, minWidth: 328},
  wide: {flex: 3},
});
