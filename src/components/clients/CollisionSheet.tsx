import {uniqBy} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {type CardDetails, withBothTexts} from '../../domain/clients/details';
import type {Collision} from '../../hooks/clients/useClientForm';
import {detailText} from '../../utils/cardTexts';
import {Button} from '../common/Button';
import {CheckRow} from '../common/CheckRow';
import {Sheet} from '../common/Sheet';
import {Text} from '../common/Text';

type Props = {
  collision: Collision;
  onChoose: (chosen: CardDetails) => void;
  onClose: () => void;
};

export function CollisionSheet({collision, onChoose, onClose}: Props) {
  const {t} = useTranslation(['clients', 'common']);
  const {fields, client, typed} = collision;
  const both = withBothTexts(fields, client, typed);
  const [chosen, setChosen] = useState(both);
  const versions = [
    {label: t('collision.mine'), details: typed},
    {label: t('collision.theirs'), details: client},
    {label: t('collision.both'), details: both},
  ];

  return (
    <Sheet
      title={t('collision.title')}
      subtitle={t('collision.subtitle')}
      onClose={onClose}
      footer={
        <Button label={t('common:save')} onPress={() => onChoose(chosen)} />
      }>
      {fields.map(field => (
        <View key={field} role="radiogroup" aria-label={t(`fields.${field}`)}>
          <Text variant="heading">{t(`fields.${field}`)}</Text>
          {uniqBy(versions, ({details}) => details[field]).map(
            ({label, details}) => (
              <CheckRow
                key={label}
                radio
                label={label}
                hint={detailText(details, field) || t('collision.empty')}
                checked={chosen[field] === details[field]}
                onChange={() => setChosen({...chosen, [field]: details[field]})}
              />
            ),
          )}
        </View>
      ))}
    </Sheet>
  );
}
