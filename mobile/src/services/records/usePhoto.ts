import { skipToken } from '@reduxjs/toolkit/query/react';
import { useEffect, useState } from 'react';
import { useLoaded } from '../api';
import { usePhotoUriQuery } from '../api/endpoints/photos.api';
import { photoStore } from '../device/photoStore';
import { photosOf, selectActions } from '../outbox';
import { useAccount, useAppSelector } from '../state';
import { accountKey } from '../storage';

export interface PhotoSource {
  uri: string | null;
  failed: boolean;
  retry(): void;
}

/** A note's photo: the phone's own file while the note waits, and the server's afterwards. */
export function usePhoto(key: string): PhotoSource {
  const owner = accountKey(useAccount());
  const isWaiting = useAppSelector(state =>
    selectActions(state).some(item => photosOf(item).includes(key)),
  );
  const [local, setLocal] = useState<{ key: string; uri: string | null }>();
  const remote = useLoaded(
    usePhotoUriQuery(isWaiting ? skipToken : key, { refetchOnMountOrArgChange: false }),
  );

  useEffect(() => {
    if (isWaiting) {
      photoStore
        .previewUri(owner, key)
        .catch(() => null)
        .then(uri => setLocal({ key, uri }));
    }
  }, [isWaiting, key, owner]);

  const own = local?.key === key ? local : undefined;
  return {
    uri: remote.data ?? (remote.error ? null : (own?.uri ?? null)),
    failed: isWaiting ? own?.uri === null : remote.error !== null,
    retry: remote.refresh,
  };
}
