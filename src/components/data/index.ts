export { DataSection } from './DataSection';
export { RestoreButton } from './RestoreButton';
export { StorageGate } from './StorageGate';
