export type ModelStatus = 'installed' | 'downloading' | 'missing' | 'unsupported';
