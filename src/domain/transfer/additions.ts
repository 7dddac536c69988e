import {compact, difference, uniq} from 'es-toolkit';
import {
  type CardDetails,
  type CardText,
  separatorOf,
  TEXT_LIMITS,
} from '../clients/details';

/**
 * Her card with whatever a row says beyond it, or undefined if that is too
 * much. Nothing on it is replaced, and its switches stay as they are.
 */
export function withAdditions<Card extends CardDetails>(
  card: Card,
  row: CardDetails,
): Card | undefined {
  function extended(field: CardText, ...texts: (string | false | null)[]) {
    const separator = separatorOf(field);
    const parts = compact(texts).flatMap(text => text.split(separator));
    const lacking = difference(uniq(parts), card[field].split(separator));
    const text = compact([card[field], ...lacking]).join(separator);
    return text.length > TEXT_LIMITS[field] ? undefined : text;
  }

  const email = card.email ?? row.email;
  const warning = extended('warning', row.warning);
  const preferences = extended('preferences', row.preferences);
  const notes = extended(
    'notes',
    row.notes,
    row.email !== email && row.email,
    warning === undefined && row.warning,
  );
  if (preferences === undefined || notes === undefined) return undefined;
  return {
    ...card,
    email,
    shortName: card.shortName ?? row.shortName,
    warning: warning ?? card.warning,
    preferences,
    notes,
  };
}
