import {omit} from 'es-toolkit';
import {useState} from 'react';
import type {Service} from '../../domain/model/service';
import {serviceInput} from '../../domain/operations/services';
import {useSalonStore} from '../../store/salonStore';
import {serviceActions} from '../../store/serviceActions';
import {newId} from '../../utils/newId';
import {useScreenForm} from '../useScreenForm';

const BLANK = {
  name: '',
  category: '',
  durationMin: 60,
  priceHuf: undefined,
  priceFrom: false,
  bookableOnline: true,
  gapStartMin: 0,
  gapMin: 0,
  cleanupMin: 0,
};

/** Edits the service, or makes a new one. */
export function useServiceForm(service: Service | undefined) {
  const [id] = useState(newId);
  // An earlier try may have created it without an answer arriving.
  const wasMade = useSalonStore(({services}) => services.has(id));
  return useScreenForm(
    serviceInput,
    service
      ? omit(service, ['salonId', 'sortOrder', 'archived', 'updatedAt'])
      : {...BLANK, id},
    service || wasMade ? serviceActions.update : serviceActions.create,
  );
}

export type ServiceFormState = ReturnType<typeof useServiceForm>;
