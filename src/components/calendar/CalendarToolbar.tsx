import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {spacing} from '../../config/tokens';
import type {
  CalendarPage,
  CalendarParams,
} from '../../hooks/calendar/useCalendar';
import {useLayout} from '../../hooks/useLayout';
import {themedStyles} from '../../hooks/useTheme';
import {Button} from '../common/Button';
import {IconButton} from '../common/IconButton';
import {Row} from '../common/Row';
import {SegmentedControl} from '../common/SegmentedControl';
import {MemberFilter} from './MemberFilter';
import {WeekStrip} from './WeekStrip';

type Props = {
  page: CalendarPage;
  /** Absent if she may block nobody's time on this page. */
  onBlock?: () => void;
  onShow: (params: CalendarParams) => void;
  onTurnPage: (direction: 1 | -1) => void;
  onToday: () => void;
};

export const CalendarToolbar = memo(function CalendarToolbar({
  page,
  onBlock,
  onShow,
  onTurnPage,
  onToday,
}: Props) {
  const {view, team, member} = page;
  const styles = useStyles();
  const {isDesk} = useLayout();
  // One member's week has the days as its column heads.
  const hasStrip = view === 'day' || (!member && team.length > 1);
  const strip = hasStrip && (
    <WeekStrip page={page} onPick={day => onShow({date: day})} />
  );
  return (
    <View style={styles.toolbar}>
      <Row wrap gap="xs" justify="space-between">
        <PageButtons view={view} onTurnPage={onTurnPage} onToday={onToday} />
        {isDesk && <View style={styles.strip}>{strip}</View>}
        <ViewButtons
          view={view}
          team={team}
          member={member}
          onBlock={onBlock}
          onShow={onShow}
        />
      </Row>
      {!isDesk && strip}
    </View>
  );
});

type PartProps<Name extends keyof (Props & CalendarPage)> = Pick<
  Props & CalendarPage,
  Name
>;

const PageButtons = memo(function PageButtons({
  view,
  onTurnPage,
  onToday,
}: PartProps<'view' | 'onTurnPage' | 'onToday'>) {
  const {t} = useTranslation(['calendar', 'common']);
  const styles = useStyles();
  return (
    <View style={styles.group}>
      <IconButton
        icon="chevron-left"
        label={t(`previous.${view}`)}
        onPress={() => onTurnPage(-1)}
      />
      <Button variant="quiet" label={t('common:today')} onPress={onToday} />
      <IconButton
        icon="chevron-right"
        label={t(`next.${view}`)}
        onPress={() => onTurnPage(1)}
      />
    </View>
  );
});

const ViewButtons = memo(function ViewButtons({
  view,
  team,
  member,
  onBlock,
  onShow,
}: PartProps<'view' | 'team' | 'member' | 'onBlock' | 'onShow'>) {
  const {t} = useTranslation('calendar');
  const styles = useStyles();
  const BlockButton = useLayout().isDesk ? Button : IconButton;
  return (
    <View style={styles.group}>
      {onBlock && (
        <BlockButton
          variant="quiet"
          icon="coffee-outline"
          label={t('block')}
          onPress={onBlock}
        />
      )}
      {team.length > 1 && (
        <MemberFilter
          team={team}
          member={member}
          onPick={staffId => onShow({staffId})}
        />
      )}
      <SegmentedControl
        label={t('view.label')}
        options={[
          {value: 'day', label: t('view.day')},
          {value: 'week', label: t('view.week')},
        ]}
        value={view}
        onChange={chosen => onShow({view: chosen})}
        style={styles.views}
      />
    </View>
  );
});

const useStyles = themedStyles(({colors}) => ({
  toolbar: {
    gap: spacing.xs,
    padding: spacing.xs,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  group: {flexDirection: 'row', alignItems: 'center'},
  strip: {flexGrow: 1, maxWidth: 420},
  views: {marginHorizontal: spacing.xs},
}));
