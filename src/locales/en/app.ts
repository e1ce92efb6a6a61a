export const app = {
  tabs: { Home: 'Home', NewsFeed: 'News', FoodHome: 'Food', Me: 'Me', post: 'New post' },
  postOfflineHint: 'Posting needs a connection',
  sessionExpired: 'You were signed out. Sign in again to continue.',
  discard: { title: 'Discard your changes?', keepEditing: 'Keep editing' },
  forbidden: {
    title: "This page isn't open to your account",
    message: "Ask the town's operator if you need access.",
    action: 'Back to Home',
  },
  crash: {
    title: 'Something went wrong',
    message: 'Your drafts and cart are safe.',
    action: 'Reopen Zhenhao',
  },
  errors: {
    network: "Can't reach the server. Check your connection and try again.",
    timeout: 'The network is slow and the request timed out. Try again.',
    server: 'The service is unavailable right now. Try again in a moment.',
    unknown: 'Something went wrong. Try again.',
  },
};
