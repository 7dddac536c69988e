import {useMutation} from '@tanstack/react-query';
import type {Service} from '../../domain/model/service';
import {serviceActions} from '../../store/serviceActions';
import {showFailure} from '../../utils/toast';
import {useServices} from './useServices';

/** The services in order. A new order shows at once, and goes if refused. */
export function useServiceOrder() {
  const stored = useServices();
  const {mutate, isPending, variables} = useMutation({
    mutationFn: (order: Service[]) =>
      serviceActions.reorder({ids: order.map(({id}) => id)}),
    onError: showFailure,
    // One at a time, so that the last move is also the last one saved.
    scope: {id: 'serviceOrder'},
  });
  const services = isPending ? variables : stored;

  function move(from: number, to: number) {
    if (from === to) return;
    const order = [...services];
    order.splice(to, 0, ...order.splice(from, 1));
    mutate(order);
  }

  return {services, move};
}
