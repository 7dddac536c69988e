import {StyleSheet, View} from 'react-native';
import {memberTone, radii} from '../../config/tokens';
import {guessShortName} from '../../domain/names';
import {useColumns, useMember} from '../../hooks/team/useTeam';
import {useTheme} from '../../hooks/useTheme';
import {Row} from '../common/Row';
import {Text} from '../common/Text';

type Props = {staffId: string};

/** Whose guest it is. Left out for a user who sees only that one diary. */
export function MemberLabel({staffId}: Props) {
  const theme = useTheme();
  const member = useMember(staffId);
  const columns = useColumns();
  if (!member || columns.every(({id}) => id === staffId)) return null;
  const {vivid, text} = memberTone(theme, member.color);
  return (
    <Row gap="xs" style={styles.shrinking}>
      <View style={[styles.dot, {backgroundColor: vivid}]} />
      <Text
        variant="label"
        numberOfLines={1}
        style={[styles.shrinking, {color: text}]}>
        {guessShortName(member.name)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  shrinking: {flexShrink: 1},
  dot: {width: 8, height: 8, borderRadius: radii.pill},
});
