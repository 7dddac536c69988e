import {round} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {spacing} from '../../config/tokens';
import type {Staff} from '../../domain/model/staff';
import type {Occupancy} from '../../domain/schedule/occupancy';
import {rotaWeek} from '../../domain/schedule/rotaWeek';
import type {DateRange, LocalDate} from '../../domain/time';
import {useSchedule} from '../../hooks/salon/useSalon';
import {Avatar} from '../common/Avatar';
import {Row} from '../common/Row';
import {RowText} from '../common/RowText';
import {RotaCell} from './RotaCell';
import {RotaDaySheet} from './RotaDaySheet';
import {RotaLine} from './RotaLine';

type Props = {
  member: Staff;
  week: DateRange;
  /** Missing where her bookings are not known, or not the user's to see. */
  occupancy: Occupancy | undefined;
};

const inHours = (minutes: number) =>
  String(round(minutes / 60, 1)).replace('.', ',');

export function MemberWeek({member, week, occupancy}: Props) {
  const {t} = useTranslation('rota');
  const schedule = useSchedule();
  const [openDate, setOpenDate] = useState<LocalDate>();
  const {days, workedMin, bookedMin} = rotaWeek(
    member,
    week,
    schedule,
    occupancy ?? (() => []),
  );
  const openDay = days.find(({date}) => date === openDate);

  return (
    <>
      <RotaLine
        lead={
          <Row gap="md" style={styles.lead}>
            <Avatar name={member.name} colorIndex={member.color} size={36} />
            <RowText
              title={member.name}
              hint={t(occupancy ? 'week.workedAndBooked' : 'week.worked', {
                worked: inHours(workedMin),
                booked: inHours(bookedMin),
              })}
            />
          </Row>
        }>
        {days.map(day => (
          <RotaCell
            key={day.date}
            member={member}
            day={day}
            showsLoad={!!occupancy}
            onPress={() => setOpenDate(day.date)}
          />
        ))}
      </RotaLine>
      {openDay && (
        <RotaDaySheet
          member={member}
          day={openDay}
          onClose={() => setOpenDate(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  lead: {padding: spacing.xs},
});
