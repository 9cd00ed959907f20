import { createContext } from 'react';
import type { Device } from '../device/Device';
import { useRequired } from './required';

export const DeviceProvider = createContext<Device | null>(null);

export const useDevice = (): Device => useRequired(DeviceProvider, 'DeviceProvider');
