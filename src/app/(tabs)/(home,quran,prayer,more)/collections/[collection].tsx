import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { toCollectionId } from '@/domain/collections/item';
import { CollectionScreen } from '@/features/collections/collection-screen';
import { BadLink } from '@/ui/bad-link';

export default function CollectionRoute(): ReactNode {
  const collection = toCollectionId(String(useLocalSearchParams().collection).toLowerCase());
  return collection ? <CollectionScreen key={collection} collection={collection} /> : <BadLink />;
}
