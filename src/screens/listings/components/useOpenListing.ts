import { StackActions, useNavigation } from '@react-navigation/native';

/** Pushes, because `navigate` would replace the listing when one Listing Detail opens another. */
export function useOpenListing(listingId: string): () => void {
  const navigation = useNavigation();
  return () => {
    // The second tap of a double tap arrives after this screen has lost focus.
    if (navigation.isFocused())
      navigation.dispatch(StackActions.push('ListingDetail', { listingId }));
  };
}
