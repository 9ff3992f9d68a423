import type { Services } from '@/services/context';

import { useServices } from './useServices';

export const useDateTimePicker = (): Pick<Services, 'DateTimePicker'> => useServices();
