import type { AppContext } from '@/services/context';

export async function fillWithSample(_app: AppContext, _count: number): Promise<void> {}
