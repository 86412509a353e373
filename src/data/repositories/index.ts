export { emptyRoot, localRepository as repository } from '@/data/local/local-repository';
export type { Repository, UserData } from './types';
