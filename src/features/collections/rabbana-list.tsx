import { useLingui } from '@lingui/react/macro';
import { useAtomValue } from 'jotai';
import Play from 'lucide-react-native/icons/play';
import { useEffect, useRef, type ReactNode } from 'react';
import type { CollectionItem } from '@/domain/collections/item';
import { trackAtom } from '@/services/player/track';
import { Button } from '@/ui/button';
import type { ListRef } from '@/ui/list';
import { Loading } from '@/ui/loading';
import { useReducedMotion } from '@/ui/use-reduced-motion';
import { CollectionIntro } from './collection-intro';
import { ItemList } from './item-list';
import { useRabbanaAudio } from './use-rabbana-audio';

export function RabbanaList({ items }: Readonly<{ items: readonly CollectionItem[] }>): ReactNode {
  const { t } = useLingui();
  const audio = useRabbanaAudio();
  const list = useRef<ListRef>(null);
  const animated = !useReducedMotion();

  // The list follows the playing of all forty. One that was picked is in view already.
  const track = useAtomValue(trackAtom);
  const index = track && 'clips' in track && track.clips.length > 1 ? track.index : undefined;
  useEffect(() => {
    if (index !== undefined) void list.current?.scrollToIndex({ index, animated });
  }, [index, animated]);

  if (audio === undefined) return <Loading />;
  const reciter = audio?.reciterName;
  const detail = audio === null ? t`This build has no recitation.` : reciter && t`Recited by ${reciter}`;
  return (
    <ItemList
      ref={list}
      items={items}
      ListHeaderComponent={
        <CollectionIntro collection="rabbana" count={items.length} detail={detail}>
          {audio && <Button kind="secondary" icon={Play} label={t`Play all in order`} onPress={audio.playAll} />}
        </CollectionIntro>
      }
    />
  );
}
