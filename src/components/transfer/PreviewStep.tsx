import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {spacing} from '../../config/tokens';
import type {CardDetails} from '../../domain/clients/details';
import {formatNumber} from '../../domain/format';
import type {FileReading, ImportFile} from '../../hooks/transfer/useImportFile';
import {useImportReview} from '../../hooks/transfer/useImportReview';
import {useLayout} from '../../hooks/useLayout';
import {useLeaveGuard} from '../../hooks/useLeaveGuard';
import {Button} from '../common/Button';
import {Card} from '../common/Card';
import {Screen} from '../common/Screen';
import {Section} from '../common/Section';
import {Sheet} from '../common/Sheet';
import {ColumnFields} from './ColumnFields';
import {FileCard} from './FileCard';
import {ReviewList} from './ReviewList';

type Props = {
  file: ImportFile;
  reading: FileReading;
  onImport: (cards: CardDetails[]) => void;
  onBack: () => void;
};

export function PreviewStep({file, reading, onImport, onBack}: Props) {
  const {t} = useTranslation(['clientImport', 'common']);
  const {isDesk} = useLayout();
  const [showsColumns, setShowsColumns] = useState(false);
  const review = useImportReview(file.rows);
  const count = review.chosen.length;
  useLeaveGuard(count > 0);

  const columns = <ColumnFields file={file} onChange={reading.readAs} />;
  const closeColumns = () => setShowsColumns(false);

  return (
    <Screen
      title={t('title')}
      onBack={onBack}
      width={isDesk ? 'wide' : 'readable'}
      scroll={false}
      footer={
        <Button
          icon="account-multiple-plus-outline"
          label={t(count > 0 ? 'run.start' : 'run.nobody', {
            n: formatNumber(count),
          })}
          disabled={count === 0 || reading.isReading}
          style={isDesk && styles.deskButton}
          onPress={() => onImport(review.chosen)}
        />
      }>
      <View style={styles.panes}>
        {isDesk && (
          <ScrollView
            style={styles.side}
            contentContainerStyle={styles.sideContent}>
            <FileCard file={file} reading={reading} />
            <Section title={t('columns.title')} hint={t('columns.hint')}>
              <Card tone="neutral">{columns}</Card>
            </Section>
          </ScrollView>
        )}
        <View style={styles.rows}>
          <ReviewList
            review={review}
            kind={file.kind}
            top={
              !isDesk && (
                <FileCard
                  file={file}
                  reading={reading}
                  onOpenColumns={() => setShowsColumns(true)}
                />
              )
            }
          />
        </View>
      </View>
      <Sheet
        visible={showsColumns && !isDesk}
        title={t('columns.title')}
        subtitle={t('columns.hint')}
        onClose={closeColumns}
        footer={<Button label={t('common:done')} onPress={closeColumns} />}>
        {columns}
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: {flex: 1, flexDirection: 'row'},
  side: {flexGrow: 0, width: 400},
  sideContent: {padding: spacing.lg, gap: spacing.md},
  rows: {flex: 1},
  deskButton: {alignSelf: 'flex-end', minWidth: 320},
});
