/** @jsxImportSource preact */
import {groupBy} from 'es-toolkit';
import {formatTime} from '../../../src/domain/formatFigures';
import type {Slot} from '../../../src/domain/guest/freeTimes';

type Props = {
  slots: Slot[];
  headingOf: (slot: Slot) => string;
  chosen: Slot;
  onPick: (slot: Slot) => void;
};

export function TimeGroups({slots, headingOf, chosen, onPick}: Props) {
  return (
    <>
      {Object.entries(groupBy(slots, headingOf)).map(([heading, group]) => (
        <fieldset key={heading}>
          <legend>{heading}</legend>
          <div class="times">
            {group.map(slot => (
              <button
                key={slot.time}
                aria-current={
                  slot.date === chosen.date && slot.time === chosen.time
                }
                onClick={() => onPick(slot)}>
                {formatTime(slot.time)}
              </button>
            ))}
          </div>
        </fieldset>
      ))}
    </>
  );
}
