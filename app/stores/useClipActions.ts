import { useMutation, useMutationState } from '@tanstack/react-query';

import { updateClipStarred } from 'app/db/clips';
import type { Clip } from 'app/domain/clip';
import { deleteClip } from 'app/engine/clipCleanup';
import { transcribeClip } from 'app/engine/clipTranscription';

import { useRuntime } from './hooks';

const TRANSCRIPTION_KEY = ['transcribeClip'];

interface ClipActions {
  toggleStar: (clip: Clip) => void;
  deleteClip: (clip: Clip) => void;
  /** Does nothing while another transcription runs. */
  transcribeClip: (clip: Clip) => void;
  /** Unlike a stored 'pending' state, it cannot outlast a failed write. */
  transcribingClipId: string | null;
}

export function useClipActions(): ClipActions {
  const runtime = useRuntime();
  const { database, playbackStore, queryClient } = runtime;
  const starUpdate = useMutation({
    mutationFn: (clip: Clip) => updateClipStarred(database, clip.id, !clip.starred),
  });
  const deletion = useMutation({
    mutationFn: (clip: Clip) => {
      const { key, stopPlayback } = playbackStore.getState();
      if (key === clip.id) stopPlayback();
      return deleteClip(runtime, clip);
    },
  });
  const transcription = useMutation({
    mutationKey: TRANSCRIPTION_KEY,
    mutationFn: (clip: Clip) => transcribeClip(runtime, clip),
  });
  // A transcription continues after its screen has closed, so its state is read from the cache.
  const [transcribingClipId = null] = useMutationState({
    filters: { mutationKey: TRANSCRIPTION_KEY, status: 'pending' },
    select: ({ state }) => (state.variables as Clip).id,
  });

  return {
    toggleStar: starUpdate.mutate,
    deleteClip: deletion.mutate,
    transcribeClip: (clip) => {
      if (!queryClient.isMutating({ mutationKey: TRANSCRIPTION_KEY })) transcription.mutate(clip);
    },
    transcribingClipId,
  };
}
