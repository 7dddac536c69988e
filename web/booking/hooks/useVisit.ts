import {useMemo, useState} from 'preact/hooks';
import type {Menu} from '../../../src/domain/guest/menu';
import {quoteFor} from '../../../src/domain/guest/quote';
import {ask} from '../api';
import type {Choice} from '../choice';
import {usePage} from './usePage';

/** What the address asks for, as far as the menu has it. */
export function useVisit(firstMenu: Menu, {serviceIds, staffId}: Choice) {
  const {base, salon} = usePage();
  const {slug} = salon;
  const [menu, setMenu] = useState(firstMenu);

  return useMemo(() => {
    const services = menu.services.filter(({id}) => serviceIds.includes(id));
    const able = menu.team.filter(
      each => services.length === 0 || quoteFor(services, [each]),
    );
    const member = able.find(({id}) => id === staffId);
    const members = member ? [member] : able;
    return {
      menu,
      services,
      /** Those who do all of the services. */
      able,
      /** Undefined stands for anyone. */
      member,
      staffName: members.length === 1 ? members[0]?.name : undefined,
      quote: quoteFor(services, members),
      input: {
        slug,
        serviceIds: services.map(({id}) => id),
        staffId: member?.id,
      },
      refreshMenu: async () => setMenu(await ask(base, 'menu.get', {slug})),
    };
  }, [base, slug, menu, serviceIds, staffId]);
}

export type Visit = ReturnType<typeof useVisit>;
