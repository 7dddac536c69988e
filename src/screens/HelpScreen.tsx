import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../components/common/EmptyState';
import {Screen} from '../components/common/Screen';
import {SearchField} from '../components/common/SearchField';
import {TopicCard} from '../components/help/TopicCard';
import {searchHelp} from '../utils/searchHelp';

export default function HelpScreen() {
  const {t} = useTranslation('help');
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
  const topics = searchHelp(t('topics', {returnObjects: true}), query);
  return (
    <Screen
      title={t('title')}
      onBack={navigation.goBack}
      toolbar={
        <SearchField
          label={t('search')}
          value={query}
          onChangeText={setQuery}
        />
      }>
      {topics.map(topic => (
        <TopicCard key={topic.title} {...topic} />
      ))}
      {topics.length === 0 && (
        <EmptyState
          icon="text-search"
          title={t('noMatch.title')}
          hint={t('noMatch.hint')}
          action={{label: t('noMatch.action'), onPress: () => setQuery('')}}
        />
      )}
    </Screen>
  );
}
