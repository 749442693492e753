// Safari's rule holds in every browser on an iPhone, but not for an app on the Home Screen.
const erasesStorage =
  navigator.vendor.startsWith('Apple') && !matchMedia('(display-mode: standalone)').matches;

export const storageLimit: string | null = erasesStorage
  ? "This browser may erase unsent marks if you don't open the app in it for 7 days."
  : null;
