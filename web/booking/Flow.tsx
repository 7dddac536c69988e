/** @jsxImportSource preact */
import {BookingFlow} from './BookingFlow';
import type {Boot} from './boot';
import {PageContext} from './hooks/usePage';
import {useSteps} from './hooks/useSteps';
import {ManageFlow} from './ManageFlow';

/** The part of the page that comes alive in the browser. */
export function Flow({page, query, subject}: Boot) {
  const steps = useSteps(query);
  return (
    <PageContext.Provider value={page}>
      {'menu' in subject ? (
        <BookingFlow steps={steps} firstMenu={subject.menu} />
      ) : (
        <ManageFlow steps={steps} linked={subject} />
      )}
    </PageContext.Provider>
  );
}
