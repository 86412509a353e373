import { useEffect, useState } from 'react';
import { create } from 'zustand';

import { repository } from '@/data/repositories';
import { catalogue } from '@/data/seed';
import { digestOf, type BlockDigest } from '@/domain/progress/digest';
import type { BlockRecord } from '@/domain/training/types';

import { useTrainingStore } from './training';

export interface History {
  /** One for each readable archived block, oldest first. */
  digests: BlockDigest[];
  /** How many archived blocks cannot be read. They stay in storage as they are. */
  unreadable: number;
}

interface Loaded extends History {
  /** Where each of `digests` lies on the shelf. */
  places: number[];
}

const useHistoryStore = create<{ history: Loaded | null }>(() => ({ history: null }));
let loading: Promise<Loaded> | null = null;

useTrainingStore.subscribe((state, before) => {
  if (state.shelf === before.shelf && state.archived === before.archived) return;
  loading = null;
  useHistoryStore.setState({ history: null });
});

async function digestAt(shelf: string, place: number): Promise<BlockDigest | null> {
  const digest = await repository.readDigest(shelf, place);
  if (digest.kind === 'found') return digest.value;
  const record = await repository.readBlock(shelf, place);
  return record.kind === 'found' ? digestOf(record.value.block, catalogue) : null;
}

async function readHistory(): Promise<Loaded> {
  const { shelf, archived } = useTrainingStore.getState();
  const all = await Promise.all(Array.from({ length: archived }, (_, at) => digestAt(shelf, at)));
  const places = all.flatMap((digest, place) => (digest ? [place] : []));
  const digests = all.filter((digest) => digest !== null);
  return { digests, places, unreadable: archived - digests.length };
}

/** Read once, and again whenever the archive has changed. */
export async function loadHistory(): Promise<Loaded> {
  const mine = (loading ??= readHistory());
  const history = await mine;
  if (loading !== mine) return loadHistory();
  useHistoryStore.setState({ history });
  return history;
}

/** Null while it loads. */
export function useHistory(): History | null {
  const history = useHistoryStore((state) => state.history);
  useEffect(() => {
    if (!history) void loadHistory();
  }, [history]);
  return history;
}

export type ArchivedBlock =
  { status: 'ready'; record: BlockRecord } | { status: 'loading' | 'missing' | 'unreadable' };

export async function loadArchivedBlock(blockId: string): Promise<ArchivedBlock> {
  const { digests, places } = await loadHistory();
  const place = places[digests.findIndex((digest) => digest.blockId === blockId)];
  if (place === undefined) return { status: 'missing' };
  const reading = await repository.readBlock(useTrainingStore.getState().shelf, place);
  return reading.kind === 'found'
    ? { status: 'ready', record: reading.value }
    : { status: 'unreadable' };
}

/** Without an id it is `missing`. */
export function useArchivedBlock(blockId: string | undefined): ArchivedBlock {
  const [loaded, setLoaded] = useState<{ blockId: string; block: ArchivedBlock } | null>(null);
  useEffect(() => {
    if (blockId === undefined) return;
    let wanted = true;
    void loadArchivedBlock(blockId).then((block) => wanted && setLoaded({ blockId, block }));
    return () => {
      wanted = false;
    };
  }, [blockId]);
  if (blockId === undefined) return { status: 'missing' };
  return loaded?.blockId === blockId ? loaded.block : { status: 'loading' };
}
