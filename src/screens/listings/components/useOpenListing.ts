import { StackActions, useNavigation } from '@react-navigation/native';

/** Pushes, because `navigate` would replace the listing when one Listing Detail opens another. */
export function useOpenListing(listingId: string): () => void {
  const navigation = useNavigation();
  return () => navigation.dispatch(StackActions.push('ListingDetail', { listingId }));
}
