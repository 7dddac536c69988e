import {create} from 'zustand';

type ConnectionState = {status: 'connecting' | 'online' | 'offline'};

export const useConnectionStore = create<ConnectionState>(() => ({
  status: 'connecting',
}));
