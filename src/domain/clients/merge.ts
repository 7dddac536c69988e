import {compact, union} from 'es-toolkit';

import type {Client} from '../model/client';
import {nameKey} from '../names';
import {formatPhone} from '../phones';
import {CARD_FIELDS, isCardText, joinedText, TEXT_LIMITS} from './details';
import {strictestRules} from './sharedNumber';

/** What the other card says that the kept one has no free field for. */
const leftOver = (kept: Client, {fullName, phone, email}: Client) =>
  compact([
    nameKey(fullName) !== nameKey(kept.fullName) && fullName,
    phone && kept.phone && phone !== kept.phone && formatPhone(phone),
    kept.email && email !== kept.email && email,
  ]).join(', ');

/**
 * The kept card with all that was written on the other. Doing it again changes
 * nothing. The figures are left alone: they follow the bookings and photos.
 */
export function mergedCard(
  kept: Client,
  other: Client,
  noteOn: (leftOver: string) => string,
): Client {
  const rest = leftOver(kept, other);
  const notes = joinedText('notes', kept.notes, other.notes);
  return {
    ...kept,
    ...strictestRules([kept, other]),
    shortName: kept.shortName ?? other.shortName,
    phone: kept.phone ?? other.phone,
    email: kept.email ?? other.email,
    warning: joinedText('warning', kept.warning, other.warning),
    preferences: joinedText('preferences', kept.preferences, other.preferences),
    notes: joinedText('notes', notes, rest && noteOn(rest)),
    staffIds: union(kept.staffIds, other.staffIds),
    createdAt: Math.min(kept.createdAt, other.createdAt),
  };
}

export const fitsOneCard = (card: Client) =>
  CARD_FIELDS.filter(isCardText).every(
    field => card[field].length <= TEXT_LIMITS[field],
  );
