import {compact, sumBy} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {mergedCard} from '../../domain/clients/merge';
import type {Client} from '../../domain/model/client';
import {formatPhone} from '../../domain/phones';
import {Card} from '../common/Card';
import {RadioList} from '../common/RadioList';
import {Section} from '../common/Section';
import {Text} from '../common/Text';
import {CardNotes} from './CardNotes';
import {Identity} from './Identity';

type Props = {
  cards: readonly [Client, Client];
  kept: Client;
  other: Client;
  onKeep: (clientId: string) => void;
};

export function MergePreview({cards, kept, other, onKeep}: Props) {
  const {t} = useTranslation('clients');
  const merged = mergedCard(kept, other, details => t('merge.note', {details}));
  const figuresOf = (...counted: Client[]) =>
    t('merge.figures', {
      visits: sumBy(counted, card => card.visitDates.length),
      photos: sumBy(counted, card => card.photoCount),
    });

  return (
    <>
      <Section title={t('merge.which')} hint={t('merge.whichHint')}>
        <Card compact>
          <RadioList
            label={t('merge.which')}
            options={cards.map(card => ({
              value: card.id,
              label: card.fullName,
              hint: compact([
                card.phone && formatPhone(card.phone),
                card.email,
                figuresOf(card),
              ]).join('\n'),
            }))}
            value={kept.id}
            onChange={onKeep}
          />
        </Card>
      </Section>
      <Section title={t('merge.result')}>
        <Card>
          <Identity client={merged} />
          <Text variant="strong" tone="accent">
            {figuresOf(kept, other)}
          </Text>
        </Card>
        <CardNotes client={merged} />
      </Section>
    </>
  );
}
